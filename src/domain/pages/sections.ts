import type { SectionKey } from '../../types/choices';

export type CvSection = Exclude<SectionKey, 'contact'>;

/** The order in which a CV's sections are printed, under the contact details. */
export const CV_SECTION_ORDER = [
  'summary',
  'motivation',
  'experience',
  'education',
  'skills',
  'certificates',
  'languages',
  'projects',
  'links',
  'interests',
] as const satisfies readonly CvSection[];
