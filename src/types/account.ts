import { z } from 'zod';
import { choicesSchema } from './choices';
import { daySchema, editableSchema, idSchema, instantSchema, LANGUAGES } from './common';

export const consentSchema = editableSchema.extend({
  userId: idSchema,
  aiGrantedAt: instantSchema.nullish(),
  aiWithdrawnAt: instantSchema.nullish(),
});
export type Consent = z.infer<typeof consentSchema>;

export const settingsSchema = editableSchema.extend({
  userId: idSchema,
  appLanguage: z.enum(['system', ...LANGUAGES]),
  lastSections: choicesSchema.shape.sections,
  lastTheme: choicesSchema.shape.theme,
  appearance: z.enum(['system', 'light', 'dark']).nullish(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const ledgerEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.number(),
  reason: z.enum(['purchase', 'generate', 'refund']),
  documentId: idSchema.nullish(),
  storeTransactionId: z.string().nullish(),
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const importLogSchema = z.object({
  id: idSchema,
  userId: idSchema,
  day: daySchema,
  count: z.int().nonnegative(),
});
