import { z } from 'zod';
import { editableSchema, idSchema, periodSchema } from './common';
import { LIMITS } from './limits';

export const contactSchema = z.object({
  fullName: z.string().max(LIMITS.name),
  email: z.string().max(LIMITS.email),
  phone: z.string().max(LIMITS.phone),
  location: z.string().max(LIMITS.name),
});
export type Contact = z.infer<typeof contactSchema>;

export const profileFieldsSchema = contactSchema.extend({
  headline: z.string().max(LIMITS.name),
  summary: z.string().max(LIMITS.paragraph),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = editableSchema.extend({
  ...profileFieldsSchema.shape,
  userId: idSchema,
  /** A guide to the letter's style, never a source of facts. */
  writingSample: z.string().max(LIMITS.paragraph).nullish(),
  photo: z
    .string()
    .max(LIMITS.photo)
    .regex(/^data:image\/jpeg;base64,[A-Za-z0-9+/=]+$/)
    .nullish(),
});
export type Profile = z.infer<typeof profileSchema>;

const profilePartSchema = editableSchema.extend({ profileId: idSchema });

const experienceFieldsSchema = periodSchema.extend({
  role: z.string().max(LIMITS.name),
  employer: z.string().max(LIMITS.name),
  description: z.string().max(LIMITS.paragraph),
  achievements: z.array(z.string().max(LIMITS.line)).max(LIMITS.achievements),
});
export type ExperienceFields = z.infer<typeof experienceFieldsSchema>;
export const experienceSchema = profilePartSchema.extend(experienceFieldsSchema.shape);
export type ExperienceEntry = z.infer<typeof experienceSchema>;

const educationFieldsSchema = periodSchema.extend({
  institution: z.string().max(LIMITS.name),
  degree: z.string().max(LIMITS.name),
});
export type EducationFields = z.infer<typeof educationFieldsSchema>;
export const educationSchema = profilePartSchema.extend(educationFieldsSchema.shape);
export type EducationEntry = z.infer<typeof educationSchema>;

export const ITEM_KINDS = ['skill', 'certificate', 'language', 'project', 'link', 'interest'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

const itemFieldsSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  label: z.string().max(LIMITS.name),
  detail: z.string().max(LIMITS.line).nullish(),
  url: z.string().max(LIMITS.url).nullish(),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;
export const profileItemSchema = profilePartSchema.extend({
  ...itemFieldsSchema.shape,
  /** Sorts the items of one kind, lowest first. */
  position: z.number().nullish(),
});
export type ProfileItem = z.infer<typeof profileItemSchema>;

/** Everything that the user has told us about themselves, as stored. */
export interface FullProfile {
  profile: Profile;
  experience: ExperienceEntry[];
  education: EducationEntry[];
  items: ProfileItem[];
}

/** A profile before it has ids, as read from a file. */
export const profileDraftSchema = z.object({
  profile: profileFieldsSchema,
  experience: z.array(experienceFieldsSchema),
  education: z.array(educationFieldsSchema),
  items: z.array(itemFieldsSchema),
});
export type ProfileDraft = z.infer<typeof profileDraftSchema>;
