import { z } from 'zod';

export const LANGUAGES = ['da', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Safe as one segment of a Firestore path, a storage key or a file name. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** Milliseconds since 1970, so that a record is the same JSON on the device and in Firestore. */
export const instantSchema = z.int().nonnegative();

export const daySchema = z.iso.date();

/** An ISO date cut to what the user knows: "2019", "2019-08" or "2019-08-15". */
export const partialDateSchema = z.string().regex(/^\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/);
export type PartialDate = z.infer<typeof partialDateSchema>;

/** A start with no end is ongoing. An imported entry may have no start. */
export const periodSchema = z.object({
  startDate: partialDateSchema.nullish(),
  endDate: partialDateSchema.nullish(),
});
export type Period = z.infer<typeof periodSchema>;

/** The fields of every record that a device may edit. The later `updatedAt` wins. */
export const editableSchema = z.object({ id: idSchema, updatedAt: instantSchema });
