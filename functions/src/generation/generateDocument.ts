import { pick } from 'es-toolkit';
import type { z } from 'zod';
import { GENERATION_DEADLINE_MS } from '../../../src/domain/generation/state';
import type { GENERATE_DOCUMENT } from '../../../src/types/callables/generateDocument';
import { choicesSchema } from '../../../src/types/choices';
import { contentSchema, type DocumentContent } from '../../../src/types/content';
import { GENERATION_FAILURES, reasonOf, Refusal } from '../../../src/types/refusal';
import { configuredModel } from '../shared/configuredModel';
import { writeDocument } from '../tailoring/writeDocument';
import { readProfile } from './readProfile';
import { deliver, failAttempt, startAttempt, type Delivery } from './steps';
import { supervise, type Supervision } from './supervise';

type Brief = Parameters<typeof writeDocument>[0];
export type Writer = (brief: Brief, supervision: Supervision) => Promise<DocumentContent>;

const writeWithModel: Writer = async (brief, supervision) =>
  writeDocument(brief, { model: configuredModel(), ...supervision });

export async function generateDocument(
  uid: string,
  { documentId, today }: z.output<typeof GENERATE_DOCUMENT.request>,
  write: Writer = writeWithModel,
  deadlineMs: number = GENERATION_DEADLINE_MS,
): Promise<Delivery> {
  const profile = await readProfile(uid);
  const start = await startAttempt(uid, documentId, profile);
  if (start.status === 'repeated') return start.delivery;
  if (start.status === 'failed') throw new Refusal(start.failure);

  try {
    const brief: Brief = {
      profile,
      job: pick(start.job, ['title', 'company', 'rawText', 'requirements', 'contactPerson']),
      choices: choicesSchema.parse(start.document),
      today,
    };
    const written = await supervise(start.document, deadlineMs, (supervision) => write(brief, supervision));
    const content = contentSchema.safeParse(written).data;
    if (content?.type !== start.document.type) throw new Refusal('reply_invalid');
    return await deliver(uid, documentId, content);
  } catch (error) {
    await failAttempt(uid, documentId, reasonOf(error, GENERATION_FAILURES));
    throw error;
  }
}
