import { splitProfile } from '../../functions/src/tailoring/material/facts';
import { SECTION_KEYS } from '../../src/types/choices';
import {
  contentSchema,
  ITEM_SECTIONS,
  type CvContent,
  type LetterContent,
  type Origin,
} from '../../src/types/content';
import type { FullProfile } from '../../src/types/profile';

// Model-written documents for the English sample profile and job, with a line of every origin.

const AD = {
  id: 'a1',
  text: 'Nordlys Booking makes reservation software for independent hotels.',
  section: 'ad',
  entryId: null,
  label: null,
  kind: 'statement',
};

function frame(full: FullProfile) {
  const sources = [...splitProfile(full, { sections: SECTION_KEYS, language: 'en' } as never), AD];
  const cite = (...starts: string[]) =>
    starts.map((start) => sources.find(({ text }) => text.startsWith(start))!.id);
  let lines = 0;
  const line = (text: string, origin: Origin, ...cited: string[]) => ({
    id: `line-${++lines}`,
    text,
    origin,
    sourceIds: cite(...cited),
  });
  const target = { title: 'Customer Success Manager', company: 'Nordlys Booking', contactPerson: null };
  return { shared: { contact: full.profile, target, sources }, cite, line };
}

export function tracedCv(full: FullProfile): CvContent {
  const { shared, cite, line } = frame(full);
  const copied = (id: string) => ({
    id,
    origin: 'copied',
    sourceIds: [shared.sources.find(({ entryId }) => entryId === id)!.id],
  });
  const bullets = [
    [
      line('Grew the renewal rate from 84% to 93% in two years', 'written', 'Raised the renewal'),
      line('Own a portfolio of 65 hotel and restaurant SaaS customers', 'mended', 'Look after 65'),
      line('Run onboarding and quarterly business reviews.', 'own_words', 'Run onboarding'),
    ],
    [line('Resolved about 45 Zendesk tickets a day', 'written', 'Answered about 45')],
  ];
  const items = Object.entries(ITEM_SECTIONS).map(([section, kind]) => [
    section,
    full.items
      .filter((item) => item.kind === kind && kind !== 'interest' && item.label !== 'Zendesk')
      .map(({ id, label, detail = null, url = null }) => ({ ...copied(id), label, detail, url })),
  ]);
  return contentSchema.parse({
    ...shared,
    ...Object.fromEntries(items),
    type: 'cv',
    omissions: [{ section: 'experience', entryId: full.experience[0]!.id, sourceIds: cite('Mentored two') }],
    headline: line(
      'Customer Success Specialist for hotel software',
      'written',
      'Customer Success Specialist',
      'Look after 65',
    ),
    summary: [
      line(
        'Since 2018 I have helped business customers get value from software.',
        'written',
        'I have helped',
      ),
      line(
        'I cut onboarding from six weeks to four and track renewals in HubSpot.',
        'written',
        'Cut onboarding',
        'Track account',
      ),
    ],
    motivation: [
      line(
        'Nordlys Booking serves independent hotels, the customers I know best.',
        'written',
        'Nordlys',
        'Look after 65',
      ),
    ],
    experience: full.experience.map((job, index) => ({
      ...job,
      ...copied(job.id),
      title: job.role,
      organisation: job.employer,
      lines: bullets[index] ?? [],
    })),
    education: full.education.map((study) => ({
      ...study,
      ...copied(study.id),
      title: study.degree,
      organisation: study.institution,
      lines: [],
    })),
  }) as CvContent;
}

export function tracedLetter(full: FullProfile): LetterContent {
  const { shared, cite, line } = frame(full);
  const paragraphs = [
    [
      line(
        'Nordlys Booking serves independent hotels, the customers I know best.',
        'written',
        'Nordlys',
        'Look after 65',
      ),
    ],
    [
      line('At Rotaly I grew the renewal rate from 84% to 93%.', 'written', 'Raised the renewal'),
      line('I also cut onboarding from six weeks to four.', 'mended', 'Cut onboarding'),
    ],
    [line('I would be glad to meet you.', 'written')],
  ];
  return contentSchema.parse({
    ...shared,
    type: 'letter',
    omissions: [{ section: 'letter', entryId: null, sourceIds: cite('Mentored two') }],
    date: '2027-01-07',
    headline: 'Application for the position of Customer Success Manager',
    body: [
      'Dear Hiring Manager,',
      ...paragraphs.map((lines) => lines.map(({ text }) => text).join(' ')),
      'Kind regards,\nTom Adeyemi',
    ].join('\n\n'),
    lines: paragraphs.flat(),
  }) as LetterContent;
}
