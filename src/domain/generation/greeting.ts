import type { Language } from '../../types/common';
import type { DocumentContent } from '../../types/content';
import { tidy } from '../text/sentences';
import { spokenName } from './company';

/** Returns the first line of a cover letter. */
export function formatGreeting(target: DocumentContent['target'], language: Language): string {
  const contactPerson = tidy(target.contactPerson ?? '');
  if (language === 'da') return `Kære ${contactPerson || spokenName(target.company) || 'ansættelsesudvalg'}`;
  return `Dear ${contactPerson || 'Hiring Manager'},`;
}
