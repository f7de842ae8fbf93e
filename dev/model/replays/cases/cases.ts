import type { Assignment } from '../../../../functions/src/tailoring/brief';
import { SECTION_KEYS, type DocumentType, type Positioning } from '../../../../src/types/choices';
import type { Language } from '../../../../src/types/common';
import type { ProfileDraft } from '../../../../src/types/profile';
import { createProfileFromDraft } from '../../../logins/createProfileFromDraft';
import { requirementsOf, type Ad } from './ad';
import { CARE_HOME, INVOICE_SOFTWARE, SCHOOL_KITCHEN, WINDOW_MAKER } from './danishAds';
import { BOOKKEEPER, CARE_ASSISTANT } from './danishProfiles';
import { HOSPICE, MEAL_KITS } from './englishAds';
import { CHEF, SYSTEMS_ADMINISTRATOR } from './englishProfiles';

export interface Case {
  profile: ProfileDraft;
  ad: Ad;
  language: Language;
  positioning: Positioning;
  writingSample?: string;
}

export const CASES = {
  'da-same-level': { profile: BOOKKEEPER, ad: WINDOW_MAKER, language: 'da', positioning: 'same_level' },
  'da-step-up': {
    profile: CARE_ASSISTANT,
    ad: CARE_HOME,
    language: 'da',
    positioning: 'step_up',
    writingSample:
      'Kære alle i koret. Tak for i søndags. Vi var 32, og det kunne høres. Som formand vil jeg bare sige én ting: Kom til tiden på torsdag. Så lover jeg kage.',
  },
  'en-same-level': { profile: SYSTEMS_ADMINISTRATOR, ad: HOSPICE, language: 'en', positioning: 'same_level' },
  'en-same-field': { profile: CHEF, ad: MEAL_KITS, language: 'en', positioning: 'same_field' },
  'da-to-en-same-field': {
    profile: BOOKKEEPER,
    ad: INVOICE_SOFTWARE,
    language: 'en',
    positioning: 'same_field',
  },
  'en-to-da-step-up': { profile: CHEF, ad: SCHOOL_KITCHEN, language: 'da', positioning: 'step_up' },
} satisfies Record<string, Case>;

export type CaseName = keyof typeof CASES;
export const CASE_NAMES = Object.keys(CASES) as CaseName[];

export function assignmentOf(
  { profile, ad, language, positioning, writingSample }: Case,
  type: DocumentType,
): Assignment {
  let records = 0;
  const full = createProfileFromDraft(structuredClone(profile), 'user', () => `record-${++records}`, 0);
  return {
    profile: { ...full, profile: { ...full.profile, writingSample } },
    job: {
      title: ad.title,
      company: ad.company,
      contactPerson: ad.contactPerson,
      rawText: ad.text,
      requirements: requirementsOf(ad),
    },
    choices: { type, language, positioning, sections: [...SECTION_KEYS], theme: 'classic' },
    today: '2027-01-07',
  };
}
