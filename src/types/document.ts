import { z } from 'zod';
import { choicesSchema } from './choices';
import { editableSchema, idSchema, instantSchema } from './common';
import { contentSchema } from './content';
import { GENERATION_FAILURES } from './refusal';

export const PROGRESS_PARTS = [
  'summary',
  'motivation',
  'experience',
  'education',
  'skills',
  'letter',
] as const;
export type ProgressPart = (typeof PROGRESS_PARTS)[number];

/** How far each part has come. It carries no text: the text arrives with the debit. */
const progressSchema = z.partialRecord(
  z.enum(PROGRESS_PARTS),
  z.enum(['writing', 'checking', 'mending', 'done']),
);
export type Progress = z.infer<typeof progressSchema>;

export const documentSchema = editableSchema.extend({
  ...choicesSchema.shape,
  userId: idSchema,
  jobId: idSchema,
  content: contentSchema.nullable(),
  state: z.enum(['generating', 'draft', 'failed', 'exported']),
  pdfKey: z.string().max(300).nullish(),
  fileName: z.string().max(255),
  createdAt: instantSchema,
  showPhoto: z.boolean().nullish(),
  progress: progressSchema.nullish(),
  failure: z.enum(GENERATION_FAILURES).nullish(),
});
export type TailoredDocument = z.infer<typeof documentSchema>;
