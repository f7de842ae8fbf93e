import { stockPhrasesIn } from '../../../functions/src/tailoring/checks/wording';
import { splitParts } from '../../../functions/src/tailoring/material/evidence';
import { lowered, thePosition } from '../../../functions/src/tailoring/opening';
import { namesCompany } from '../../../src/domain/generation/company';
import { detectLanguage } from '../../../src/domain/text/language';
import { asSentence, countWords } from '../../../src/domain/text/sentences';
import { cite, piecesOf, ranked, statementsOf, type Asked, type Job, type Piece } from './material';

const QUOTE_WORDS = { least: 7, most: 32 };
const ABOUT_THE_VACANCY =
  /\b(søger|leder efter|tilbyder|forventer|looking for|seeking|hiring|offers?|expect|du|dig|din|dit|you|your)\b/i;

export function isFresh({ text }: Piece): boolean {
  return stockPhrasesIn(text).length === 0;
}

export function copied(piece: Piece): string {
  return cite([piece], piece.text);
}

/** Names the job and quotes what the employer says about itself, where the ad is in the document's language. */
export function opening({ language, job, ad }: Asked): string[] {
  const parts = statementsOf(ad);
  const quotes = parts.filter(isFresh).filter(({ text }) => {
    const words = countWords(text);
    const isWhole =
      /^\p{Lu}[^"“”]*\.$/u.test(text) && words >= QUOTE_WORDS.least && words <= QUOTE_WORDS.most;
    return isWhole && detectLanguage(text) === language && !ABOUT_THE_VACANCY.test(text);
  });
  const quote =
    quotes.find(({ text }) => /^(vi|we) /i.test(text) || namesCompany(text, job.company)) ?? quotes[0];
  const words = {
    da: {
      applying: `Jeg søger ${thePosition(job.title, 'da')} hos ${job.company}`,
      because: `, fordi jeg gerne vil være med til det, I beskriver i opslaget: “${quote?.text}”`,
    },
    en: {
      applying: `I am applying for ${thePosition(job.title, 'en')} at ${job.company}`,
      because: ` because I would like to be part of what your ad describes: “${quote?.text}”`,
    },
  }[language];
  return [
    quote
      ? cite([quote], words.applying + words.because)
      : cite(parts.slice(0, 1), asSentence(words.applying)),
  ];
}

export function position(job: Job, { language }: Asked): string {
  const text = {
    da: `${job.current ? 'I dag arbejder jeg' : 'Jeg har arbejdet'} som ${lowered(job.role)} hos ${job.employer}`,
    en: `${job.current ? 'Today I work' : 'I have worked'} as ${job.role} at ${job.employer}`,
  }[language];
  return cite([job], asSentence(text));
}

export function schooling({ language, profile }: Asked): string[] {
  return piecesOf(profile.education)
    .slice(0, 1)
    .flatMap((piece) => {
      const [degree, school] = splitParts(piece.text);
      if (!degree || !school) return [];
      const text = {
        da: `Min uddannelse er ${lowered(degree)} fra ${school}`,
        en: `My education is ${degree} at ${school}`,
      };
      return cite([piece], asSentence(text[language]));
    });
}

export function skills(asked: Asked): string[] {
  const best = ranked(statementsOf(asked.profile.skills), asked).slice(0, 3);
  const names = best
    .map(({ text }) => splitParts(text))
    .map(([label = '', detail]) => (detail ? `${label} (${detail})` : label))
    .map((name) => (/^\S+ \p{Ll}/u.test(name) ? lowered(name) : name));
  const list = new Intl.ListFormat(asked.language === 'da' ? 'da' : 'en-GB').format(names);
  const text = { da: `Blandt mine kompetencer er ${list}`, en: `My skills include ${list}` }[asked.language];
  return best.length > 0 ? [cite(best, asSentence(text))] : [];
}

const STARTS_WITH_DEED = {
  da: /^(?:\p{Lu}\p{Ll}{2,}(?:ede|[^es]te)|Fik|Stod|Tog|Var|Har|Holdt|Drev|Skrev|Gjorde|Underviste|Vandt|Blev|Står|Laver|Gør|Holder|Arbejder|Planlægger|Hjalp) /u,
  en: /^(?:\p{Lu}\p{Ll}+ed|Cut|Built|Ran|Set|Wrote|Won|Took|Made|Grew|Kept|Taught|Sold|Brought|Stood|Drove) /u,
};
const STARTS_WITH_CHARGE = /^(?:Ansvarlig for|Responsible for|In charge of|Part of|Med til) /;

/** Gives a CV's "Cut waste by 12%" its subject, where it can tell that the text starts with a verb. */
function spoken({ text }: Piece, { current }: Job, { language }: Asked): string | undefined {
  const rest = text.charAt(0).toLowerCase() + text.slice(1);
  const [subject, is, was] = { da: ['Jeg', 'er', 'var'], en: ['I', 'am', 'was'] }[language];
  if (text.startsWith(`${subject} `)) return text;
  if (detectLanguage(text) !== language) return undefined;
  if (STARTS_WITH_CHARGE.test(text)) return `${subject} ${current ? is : was} ${rest}`;
  return STARTS_WITH_DEED[language].test(text) ? `${subject} ${rest}` : undefined;
}

/** A job and its best facts as whole sentences. With none that can be made so, its best fact follows a colon. */
export function account(job: Job, most: number, asked: Asked): string[] {
  const facts = job.facts.filter(isFresh);
  const told = facts.flatMap((fact) => {
    const sentence = spoken(fact, job, asked);
    return sentence ? cite([fact], sentence) : [];
  });
  const inShort = { da: 'Kort fortalt:', en: 'In short:' }[asked.language];
  const quoted = facts.slice(0, 1).map((fact) => cite([fact], `${inShort} ${fact.text}`));
  return [position(job, asked), ...(told.length > 0 ? told.slice(0, most) : quoted)];
}

export function offer({ language }: Asked): string {
  return {
    da: 'Den baggrund vil jeg gerne bruge hos jer.',
    en: 'I would like to bring that background to you.',
  }[language];
}
