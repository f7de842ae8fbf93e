import { namesCompany, spokenName } from '../../../src/domain/generation/company';
import { countWords, tidy } from '../../../src/domain/text/sentences';
import type { Language } from '../../../src/types/common';
import type { Line } from '../../../src/types/content';
import type { Brief } from './brief';
import { sourcesOf, type Draft } from './draft';
import { isFromAd } from './material/facts';

const HEADLINE_MARK = /[:!?|]| [-–—] |\b(?:søges|søger|wanted|needed|hiring)\b/i;
const MOST_WORDS_IN_TITLE = 8;

/** "Sygeplejerske" as it stands inside a Danish sentence. "SOSU-assistent" and "Key Account Manager" stay. */
export function lowered(text: string): string {
  return /^\p{Lu}\p{Ll}+(?: \p{Ll}|[,-]|$)/u.test(text) ? text.charAt(0).toLowerCase() + text.slice(1) : text;
}

/** An ad's title is often a headline, such as "Vi søger en kok!", which cannot stand inside a sentence. */
export function thePosition(jobTitle: string, language: Language): string {
  const title = tidy(jobTitle);
  const isPlain = title !== '' && !HEADLINE_MARK.test(title) && countWords(title) <= MOST_WORDS_IN_TITLE;
  return {
    da: isPlain ? `stillingen som ${lowered(title)}` : 'den opslåede stilling',
    en: isPlain ? `the position of ${title}` : 'the advertised position',
  }[language];
}

/** Marks the sentence that is to say why this employer: the best placed to, or else the first. */
export function markOpening(paragraph: Draft[], { job }: Brief): Draft[] {
  const naming = paragraph.filter((draft) => namesCompany(draft.text, job.company));
  const opening = naming.find((draft) => sourcesOf(draft).some(isFromAd)) ?? naming[0] ?? paragraph[0];
  return paragraph.map((draft) => (draft === opening ? { ...draft, opens: true } : draft));
}

/** Where the checks left no sentence that names the company, a plain one leads the paragraph. */
export function withCompanyNamed(paragraph: Line[], { job, choices }: Brief): Line[] {
  if (!spokenName(job.company) || paragraph.some((line) => namesCompany(line.text, job.company)))
    return paragraph;
  const position = thePosition(job.title, choices.language);
  const company = tidy(job.company).replace(/\.$/, '');
  const text = {
    da: `Jeg søger ${position} hos ${company}.`,
    en: `I am applying for ${position} at ${company}.`,
  }[choices.language];
  return [{ id: 'line-opening', text, sourceIds: [], origin: 'copied' }, ...paragraph];
}
