import type { Language } from '../../src/types/common';
import type {
  CvContent,
  CvItem,
  DocumentContent,
  LetterContent,
  Line,
  Traced,
} from '../../src/types/content';
import type { ItemKind } from '../../src/types/profile';
import { splitSentences } from '../../src/domain/text/sentences';
import { SAMPLE_JOBS } from '../logins/jobs';
import { SAMPLE_PROFILES } from '../logins/profiles';

/** Fictional and model-written. */
const TEXTS = {
  da: {
    contactPerson: 'Mette Højlund',
    motivation:
      'Grønhøj Mejeri åbner et nyt kølelager og begynder at eksportere. Jeg vil gerne bruge min erfaring med køletransport og told til at få de nye ruter til at køre fra første dag.',
    headline: 'Transportplanlægger, der får osten frem til tiden',
    paragraphs: [
      'Kære Mette Højlund',
      'Til foråret åbner Grønhøj Mejeri et nyt kølelager i Randers og sender de første oste til Tyskland. Det er sjældent, at man får lov at tegne ruterne fra begyndelsen, og derfor vil jeg gerne være jeres nye transportplanlægger.',
      'Hos Lyngdal Fødevarer planlægger jeg køletransport til 140 kunder i Danmark, Sverige og Norge. Da jeg samlede vores ruter i Jylland, faldt fragtomkostningerne med 12 %. Den samme gennemgang vil jeg lave hos jer, så det nye lager kører med fyldte biler fra starten. Fra mine år som speditør kender jeg også papirarbejdet, der følger med eksport.',
      'Jeg vil gerne kunne se, om planen holder. Derfor byggede jeg en rapport over leveringssikkerhed i Power BI, som ledelsen nu bruger hver uge. Hos jer kan et sådant overblik vise tidligt, hvor de tyske leverancer skal justeres.',
      'Som kollega holder jeg hovedet koldt, når en bil er forsinket, og jeg ringer hellere til kunden en gang for meget. Jeg har oplært tre nye kolleger og deler gerne ud af det, jeg ved.',
      'Jeg ser frem til at høre mere om planerne for Randers.',
      'Med venlig hilsen',
    ],
  },
  en: {
    contactPerson: 'Freja Lindholm',
    motivation:
      'Nordlys Booking is about to meet its first British hotels. I have worked behind a British reception desk and now look after hotel customers, and I want to use both to make them stay.',
    headline: 'Helping your first British hotels stay',
    paragraphs: [
      'Dear Freja Lindholm,',
      'Nordlys Booking is launching in the UK this year, and the first hotels there will decide what the next ones hear about you. I started out behind a hotel reception desk, and I would like to be the person those hotels call.',
      'At Rotaly I look after 65 hotel and restaurant customers. In two years the renewal rate in my portfolio rose from 84% to 93%, and a new checklist and webinars cut onboarding from six weeks to four. I would bring the same routine to your launch, so that each hotel is confident before its first busy weekend.',
      'Before that I spent four years in support, where I reproduced bugs with SQL queries and wrote 80 help centre articles. Your developers would get specific reports from me on what British customers find difficult.',
      'As a colleague I like plain answers, tidy notes and fixing the cause of a question so that nobody has to ask it twice.',
      'I would be glad to hear more about your plans for the launch.',
      'Kind regards,',
    ],
  },
};

const traced = (id: string): Traced => ({ id, sourceIds: [], origin: 'user' });

function linesOf(id: string, texts: string[]): Line[] {
  return texts.map((text, index) => ({ ...traced(`${id}-${index}`), text }));
}

function sharedPart(
  language: Language,
): Pick<DocumentContent, 'contact' | 'target' | 'sources' | 'omissions'> {
  const { fullName, email, phone, location } = SAMPLE_PROFILES[language].profile;
  const [{ title, company }] = SAMPLE_JOBS[language];
  const target = { title, company, contactPerson: TEXTS[language].contactPerson };
  return { contact: { fullName, email, phone, location }, target, sources: [], omissions: [] };
}

export function sampleCv(language: Language): CvContent {
  const { profile, experience, education, items } = SAMPLE_PROFILES[language];
  const itemsOf = (kind: ItemKind): CvItem[] =>
    items
      .filter((item) => item.kind === kind)
      .map(({ label, detail = null, url = null }, index) => ({
        ...traced(`${kind}-${index}`),
        label,
        detail,
        url,
      }));
  return {
    ...sharedPart(language),
    type: 'cv',
    headline: { ...traced('headline'), text: profile.headline },
    summary: linesOf('summary', splitSentences(profile.summary)),
    motivation: linesOf('motivation', splitSentences(TEXTS[language].motivation)),
    experience: experience.map(({ role, employer, description, achievements, ...period }, index) => ({
      ...traced(`job-${index}`),
      ...period,
      title: role,
      organisation: employer,
      lines: linesOf(`job-${index}`, [description.replace(/\.$/, ''), ...achievements]),
    })),
    education: education.map(({ degree, institution, ...period }, index) => ({
      ...traced(`education-${index}`),
      ...period,
      title: degree,
      organisation: institution,
      lines: [],
    })),
    skills: itemsOf('skill'),
    certificates: itemsOf('certificate'),
    languages: itemsOf('language'),
    projects: itemsOf('project'),
    links: itemsOf('link'),
    interests: itemsOf('interest'),
  };
}

export function sampleLetter(language: Language): LetterContent {
  const { headline, paragraphs } = TEXTS[language];
  const shared = sharedPart(language);
  const body = `${paragraphs.join('\n\n')}\n${shared.contact.fullName}`;
  return { ...shared, type: 'letter', date: '2027-01-07', headline, body, lines: [] };
}
