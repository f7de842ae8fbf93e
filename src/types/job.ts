import { z } from 'zod';
import { daySchema, editableSchema, idSchema, instantSchema } from './common';
import { LIMITS } from './limits';

export const JOB_STATUSES = ['saved', 'applying', 'applied', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

const statusChangeSchema = z.object({ status: z.enum(JOB_STATUSES), at: instantSchema });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const jobSchema = editableSchema.extend({
  userId: idSchema,
  title: z.string().max(LIMITS.name),
  company: z.string().max(LIMITS.name),
  sourceUrl: z.string().max(LIMITS.url).nullish(),
  rawText: z.string().max(LIMITS.ad),
  textHash: z.string().max(64),
  requirements: z.array(z.string().max(LIMITS.line)).max(LIMITS.requirements),
  status: z.enum(JOB_STATUSES),
  createdAt: instantSchema,
  deadline: daySchema.nullish(),
  contactPerson: z.string().max(LIMITS.name).nullish(),
  notes: z.string().max(LIMITS.paragraph).nullish(),
  /** Status changes after the job was saved, oldest first. */
  timeline: z.array(statusChangeSchema).max(LIMITS.timeline).nullish(),
});
export type JobPosting = z.infer<typeof jobSchema>;
