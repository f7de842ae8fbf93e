import { z } from 'zod';
import { languageSchema } from './common';

export const SECTION_KEYS = [
  'contact',
  'summary',
  'experience',
  'education',
  'skills',
  'motivation',
  'certificates',
  'languages',
  'projects',
  'links',
  'interests',
] as const;
export type SectionKey = (typeof SECTION_KEYS)[number];

export const DOCUMENT_TYPES = ['cv', 'letter'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const POSITIONINGS = ['same_level', 'same_field', 'step_up'] as const;
export type Positioning = (typeof POSITIONINGS)[number];

export const THEMES = ['classic', 'modern', 'compact'] as const;
export type Theme = (typeof THEMES)[number];

/** What the user picks in the wizard. */
export const choicesSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  language: languageSchema,
  positioning: z.enum(POSITIONINGS),
  sections: z.array(z.enum(SECTION_KEYS)).max(SECTION_KEYS.length),
  theme: z.enum(THEMES),
});
export type Choices = z.infer<typeof choicesSchema>;
