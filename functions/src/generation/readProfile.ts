import * as logger from 'firebase-functions/logger';
import { blankProfile, inReadingOrder } from '../../../src/domain/profile/fullProfile';
import { RECORD_SCHEMAS, type CollectionName, type RecordOf } from '../../../src/types/collections';
import type { FullProfile } from '../../../src/types/profile';
import { userCollection } from '../shared/userRecords';

export async function readProfile(uid: string): Promise<FullProfile> {
  const [[profile = blankProfile(uid)], experience, education, items] = await Promise.all([
    readAll(uid, 'profile'),
    readAll(uid, 'experience'),
    readAll(uid, 'education'),
    readAll(uid, 'profileItems'),
  ]);
  return inReadingOrder({ profile, experience, education, items });
}

/** A companion app can store what the rules allow and the schema does not. The app leaves that out, too. */
async function readAll<Name extends CollectionName>(uid: string, name: Name): Promise<RecordOf<Name>[]> {
  const { docs } = await userCollection(uid, name).get();
  return docs.flatMap((stored) => {
    const record = RECORD_SCHEMAS[name].safeParse(stored.data());
    if (!record.success) logger.warn(`A record in ${name} does not fit its schema`);
    return record.success ? [record.data as RecordOf<Name>] : [];
  });
}
