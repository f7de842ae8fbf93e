import type { Language } from '../../types/common';
import { detectLanguage } from '../text/language';
import { findCompany } from './company';
import { findContactPerson } from './contactPerson';
import { findDeadline } from './deadline';
import { toLines } from './lines';
import { countOwnLines } from './otherAds';
import { findRequirements } from './requirements';
import { findTitle } from './title';

export interface AdReading {
  /** Empty where the text does not show it. */
  title: string;
  company: string;
  requirements: string[];
  deadline: string | null;
  contactPerson: string | null;
  language: Language | null;
}

/** Reads a Danish or English job ad by rule. `today` gives a deadline its year. */
export function readAd(text: string, today: string): AdReading {
  const all = toLines(text);
  const lines = all.slice(0, countOwnLines(all.map((line) => line.text)));
  const company = findCompany(lines);
  return {
    title: findTitle(lines),
    company,
    requirements: findRequirements(lines),
    deadline: findDeadline(lines, today),
    contactPerson: findContactPerson(lines, company),
    language: detectLanguage(lines.map((line) => line.text).join('\n')),
  };
}
