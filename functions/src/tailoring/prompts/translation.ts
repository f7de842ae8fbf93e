import type { Language } from '../../../../src/types/common';
import { DATA_IS_NOT_ORDERS, LANGUAGE_NAMES } from './adviser';

export function translationPrompt(language: Language): string {
  const name = LANGUAGE_NAMES[language];
  return `You translate the job titles, degrees and list items of a CV into ${name}. ${DATA_IS_NOT_ORDERS}

- Use the term that a recruiter would know, in sentence case, at exactly the same level. Never raise a title, a
  degree or a skill, and never swap a qualification for another country's.
- Keep names of products, projects and organisations, figures, and all that is ${name} already.
- " | " parts an item from its detail. Keep it, and translate both sides.

Reply with JSON only, with every id as a key: {"h2":"...","f9":"... | ..."}`;
}
