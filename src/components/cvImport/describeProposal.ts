import { compact } from 'es-toolkit';
import type { Proposal } from '../../domain/cvImport/proposals';
import { formatPeriod } from '../../domain/dates/format';
import type { SectionKey } from '../../types/choices';
import type { Language } from '../../types/common';

/** A value as lines of text, its name first. */
export function linesOf(value: Proposal['value'], language: Language): string[] {
  if (typeof value === 'string') return [value];
  if ('kind' in value) return compact([value.label, value.detail, value.url]);
  const names = 'role' in value ? [value.role, value.employer] : [value.degree, value.institution];
  return compact([...names, formatPeriod(value, language)]);
}

export function isIncomplete({ part, value }: Proposal): boolean {
  if (part === 'experience') return !value.role || !value.employer || !value.startDate;
  return part === 'education' && (!value.degree || !value.institution);
}

export function sectionOf({ part, key, value }: Proposal): SectionKey {
  if (part === 'profile') return key === 'headline' || key === 'summary' ? 'summary' : 'contact';
  return part === 'items' ? `${value.kind}s` : part;
}
