import { z } from 'zod';
import { SECTION_KEYS } from './choices';
import { daySchema, periodSchema } from './common';
import { LIMITS } from './limits';
import { contactSchema, type ItemKind } from './profile';

/** The CV sections that list profile items, with the kind that each lists. */
export const ITEM_SECTIONS = {
  skills: 'skill',
  certificates: 'certificate',
  languages: 'language',
  projects: 'project',
  links: 'link',
  interests: 'interest',
} as const satisfies Record<string, ItemKind>;
export type ItemSection = keyof typeof ITEM_SECTIONS;

/** A piece of the profile or the ad as it read at writing time, so that later edits don't break the trail. */
const sourceSchema = z.object({
  id: z.string(),
  text: z.string(),
  section: z.enum([...SECTION_KEYS, 'ad']),
  /** The profile record that it came from. */
  entryId: z.string().nullable(),
  /** Where it stands, for the reader: "Sygeplejerske, Ravnsø Sygehus". */
  label: z.string().nullable(),
  /** A `heading` says who, where and when; a `statement` can stand as a line on its own. */
  kind: z.enum(['heading', 'statement']),
});
export type Source = z.infer<typeof sourceSchema>;

/**
 * How a text came about: `copied` from the profile by code, `written` by the model and checked, `mended`
 * after a check stopped it, `own_words` where the rewrite failed too, or typed by the `user`.
 */
const originSchema = z.enum(['copied', 'written', 'mended', 'own_words', 'user']);
export type Origin = z.infer<typeof originSchema>;

const tracedSchema = z.object({ id: z.string(), sourceIds: z.array(z.string()), origin: originSchema });
export type Traced = z.infer<typeof tracedSchema>;

const lineSchema = tracedSchema.extend({ text: z.string() });
export type Line = z.infer<typeof lineSchema>;

/** A job or an education. Its id is the profile record's. */
const cvEntrySchema = tracedSchema.extend({
  ...periodSchema.shape,
  title: z.string(),
  organisation: z.string(),
  lines: z.array(lineSchema),
});
export type CvEntry = z.infer<typeof cvEntrySchema>;

const cvItemSchema = tracedSchema.extend({
  label: z.string(),
  detail: z.string().nullable(),
  url: z.string().nullable(),
});
export type CvItem = z.infer<typeof cvItemSchema>;

/** A line that failed its checks twice and had no own words to stand in. Its text is not kept. */
const omissionSchema = z.object({
  section: z.enum([...SECTION_KEYS, 'letter']),
  entryId: z.string().nullable(),
  sourceIds: z.array(z.string()),
});
export type Omission = z.infer<typeof omissionSchema>;

/** The keys of `contact` and `target`. */
export const DETAIL_KEYS = [
  'fullName',
  'email',
  'phone',
  'location',
  'title',
  'company',
  'contactPerson',
] as const;
export type DetailKey = (typeof DETAIL_KEYS)[number];

const sharedContentSchema = z.object({
  /** With contact details switched off, only the name is filled in. */
  contact: contactSchema,
  /** The job that it was written for. */
  target: z.object({ title: z.string(), company: z.string(), contactPerson: z.string().nullable() }),
  /** The keys of `contact` and `target` that the user has edited in this document. */
  overriddenDetails: z.array(z.enum(DETAIL_KEYS)).optional(),
  /** Every fact of the enabled sections, cited or not, and the cited parts of the ad. */
  sources: z.array(sourceSchema),
  omissions: z.array(omissionSchema),
});

/** A switched-off section is an empty list. Summary and motivation lines are sentences of one paragraph. */
const cvContentSchema = sharedContentSchema.extend({
  type: z.literal('cv'),
  headline: lineSchema.nullable(),
  summary: z.array(lineSchema),
  motivation: z.array(lineSchema),
  experience: z.array(cvEntrySchema),
  education: z.array(cvEntrySchema),
  skills: z.array(cvItemSchema),
  certificates: z.array(cvItemSchema),
  languages: z.array(cvItemSchema),
  projects: z.array(cvItemSchema),
  links: z.array(cvItemSchema),
  interests: z.array(cvItemSchema),
});
export type CvContent = z.infer<typeof cvContentSchema>;

const letterContentSchema = sharedContentSchema.extend({
  type: z.literal('letter'),
  date: daySchema,
  headline: z.string(),
  /** From the greeting to the name under the close, with a blank line between paragraphs. */
  body: z.string().max(LIMITS.letterBody),
  /** The sentences as written, with their sources. Editing the body leaves these as they are. */
  lines: z.array(lineSchema),
});
export type LetterContent = z.infer<typeof letterContentSchema>;

export const contentSchema = z.discriminatedUnion('type', [cvContentSchema, letterContentSchema]);
export type DocumentContent = z.infer<typeof contentSchema>;
