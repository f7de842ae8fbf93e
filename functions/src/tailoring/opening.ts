import { tidy } from '../../../src/domain/text/sentences';
import type { Line } from '../../../src/types/content';
import type { Brief } from './brief';
import { namesCompany, spokenName } from './checks/company';
import { sourcesOf, type Draft } from './draft';

/** Marks the sentence that is to say why this employer: the best placed to, or else the first. */
export function markOpening(paragraph: Draft[], { job }: Brief): Draft[] {
  const naming = paragraph.filter((draft) => namesCompany(draft.text, job.company));
  const opening =
    naming.find((draft) => sourcesOf(draft).some((fact) => fact.section === 'ad')) ??
    naming[0] ??
    paragraph[0];
  return paragraph.map((draft) => (draft === opening ? { ...draft, opens: true } : draft));
}

/** Where the checks left no sentence that names the company, a plain one leads the paragraph. */
export function withCompanyNamed(paragraph: Line[], { job, choices }: Brief): Line[] {
  if (!spokenName(job.company) || paragraph.some((line) => namesCompany(line.text, job.company)))
    return paragraph;
  const [title, company] = [tidy(job.title), tidy(job.company).replace(/\.$/, '')];
  const text = {
    da: `Jeg søger stillingen ${title && `som ${title} `}hos ${company}.`,
    en: `I am applying for the position ${title && `of ${title} `}at ${company}.`,
  }[choices.language];
  return [{ id: 'line-opening', text, sourceIds: [], origin: 'copied' }, ...paragraph];
}
