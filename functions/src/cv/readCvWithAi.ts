import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { hasValidConsent } from '../../../src/domain/consent';
import { readPastedText } from '../../../src/domain/cvImport/formats/pastedText';
import { redact, REDACTED } from '../../../src/domain/privacy/redact';
import {
  AI_READINGS_PER_DAY,
  type CvReading,
  type READ_CV_WITH_AI,
} from '../../../src/types/callables/readCv';
import { Refusal } from '../../../src/types/refusal';
import type { Model } from '../model/client';
import { db } from '../shared/firebase';
import { parseRecord, userCollection, userTransaction } from '../shared/userRecords';
import { groundReply } from './grounding';
import { cvQuestion } from './question';

/** Reading is free and so are accounts, so this is what bounds the owner's bill. */
export const AI_READINGS_PER_DAY_IN_ALL = 1_000;
const MODEL_DEADLINE_MS = 90_000;

/** A reading is counted before the model is asked: one that fails may have cost as much. */
function admit(uid: string, now: Date): Promise<void> {
  const day = now.toISOString().slice(0, 10);
  const ownCounter = userCollection(uid, 'server').doc('cvReadings');
  const sharedCounter = db.collection('cvReadings').doc(day);
  const countOf = (counter?: DocumentSnapshot): number =>
    counter?.get('day') === day ? counter.get('count') : 0;
  return userTransaction(uid, async (transaction) => {
    const [consent, own, all] = await transaction.getAll(
      userCollection(uid, 'consent').doc(uid),
      ownCounter,
      sharedCounter,
    );
    if (!hasValidConsent(consent?.exists ? parseRecord('consent', consent.data()) : undefined))
      throw new Refusal('no_consent');
    if (countOf(own) >= AI_READINGS_PER_DAY) throw new Refusal('ai_limit');
    if (countOf(all) >= AI_READINGS_PER_DAY_IN_ALL) throw new Refusal('ai_busy');
    transaction.set(ownCounter, { day, count: countOf(own) + 1 });
    transaction.set(sharedCounter, { day, count: countOf(all) + 1 });
  });
}

export async function readCvWithAi(
  uid: string,
  request: z.infer<typeof READ_CV_WITH_AI.request>,
  model: Model,
  now: Date = new Date(),
): Promise<CvReading> {
  const { draft, text } = readPastedText(request.text);
  await admit(uid, now);
  const { email, phone } = draft.profile;
  // The rules may have known a number by its place under the name, where its shape alone would not tell.
  const sent = redact(phone ? text.replaceAll(phone, REDACTED) : text);
  const reply = await model.ask(cvQuestion(sent), AbortSignal.timeout(MODEL_DEADLINE_MS));
  return groundReply(reply, text, { email, phone });
}
