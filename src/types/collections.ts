import { z } from 'zod';
import { consentSchema, importLogSchema, ledgerEntrySchema, settingsSchema } from './account';
import { idSchema } from './common';
import { documentSchema } from './document';
import { jobSchema } from './job';
import { educationSchema, experienceSchema, profileItemSchema, profileSchema } from './profile';

/**
 * The collections under `users/{uid}/`. In Firestore each record also has `syncedAt`, a server timestamp
 * that devices use as their cursor. The one record of profile, consent and settings has the uid as its id.
 */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  experience: experienceSchema,
  education: educationSchema,
  profileItems: profileItemSchema,
  jobs: jobSchema,
  documents: documentSchema,
  consent: consentSchema,
  settings: settingsSchema,
  ledger: ledgerEntrySchema,
  importLog: importLogSchema,
};
export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

export type EditableCollection = Exclude<CollectionName, 'ledger' | 'importLog'>;

/** Stored at `users/{uid}/deletions/{collection}_{recordId}`, so that a queued edit never brings a record back. */
export const deletionSchema = z.object({
  collection: z.enum(['experience', 'education', 'profileItems', 'jobs', 'documents']),
  recordId: idSchema,
});
export type Deletion = z.infer<typeof deletionSchema>;
export type DeletableCollection = Deletion['collection'];
