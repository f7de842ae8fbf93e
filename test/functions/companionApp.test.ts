import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { round, sumBy } from 'es-toolkit';
import { signInWithCustomToken } from 'firebase/auth';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { SAMPLE_PROFILES } from '../../dev/logins/profiles';
import { generateDocument, type Writer } from '../../functions/src/generation/generateDocument';
import { RECORD_SCHEMAS } from '../../src/types/collections';
import { LETTER } from '../rules/samples';
import { newDevice } from '../support/device';
import { signInMail } from '../support/mail';
import { createApplicant } from '../support/users';
import { orderDocument } from './server';

const SECTIONS = readFileSync('docs/companion-apps.md', 'utf8').split(/^#+ /m);
const TABLE_ROW = /^\| `(\w+\??)` +\| \w+ (\d+)?/gm;

test.for(['profile', 'experience', 'education', 'profileItems', 'ledger'] as const)(
  'the page gives the true fields and limits of %s',
  (name) => {
    const section = SECTIONS.find((text) => text.startsWith(`\`users/{uid}/${name}/`)) ?? '';
    const documented = [...section.matchAll(TABLE_ROW)].map(([, field, limit = '']) => `${field} ${limit}`);
    const { id, ...shape } = RECORD_SCHEMAS[name].shape;
    const real = Object.entries<z.ZodType>(shape).map(([field, schema]) =>
      schema instanceof z.ZodOptional
        ? `${field}? ${((schema.unwrap() as z.ZodNullable).unwrap() as z.ZodString).maxLength ?? ''}`
        : `${field} ${(schema as z.ZodString).maxLength ?? ''}`,
    );
    expect(documented.sort()).toEqual(real.sort());
  },
);

test('a second app that follows the page shares the profile and the balance with Lapel', async () => {
  const user = await createApplicant('da', { credits: 3 });
  const { email } = user;
  const { auth, firestore: db, call } = await newDevice();
  await call('sendMagicLink', { email, language: 'da' });
  const { customToken } = await call('exchangeMagicLink', { email, code: (await signInMail(email)).code });
  const { uid } = (await signInWithCustomToken(auth, customToken)).user;

  const records = (name: string) => collection(db, `users/${uid}/${name}`);
  const balance = async () =>
    round(
      sumBy((await getDocs(records('ledger'))).docs, (entry) => entry.get('delta')),
      1,
    );
  const profile = await getDoc(doc(records('profile'), uid));
  const experience = (await getDocs(records('experience'))).docs;
  expect(profile.data()).toMatchObject(SAMPLE_PROFILES.da.profile);
  expect(experience).toHaveLength(SAMPLE_PROFILES.da.experience.length);
  expect(await balance()).toBe(3);

  const stamp = {
    updatedAt: Math.max(Date.now(), profile.get('updatedAt') + 1),
    syncedAt: serverTimestamp(),
  };
  const skill = { id: randomUUID(), profileId: uid, kind: 'skill', label: 'Førstehjælp' };
  const removedId = experience[0]!.id;
  await setDoc(profile.ref, { headline: 'Skrevet i en anden app', ...stamp }, { merge: true });
  await setDoc(doc(records('profileItems'), skill.id), { ...skill, ...stamp });
  await writeBatch(db)
    .delete(doc(records('experience'), removedId))
    .set(doc(records('deletions'), `experience_${removedId}`), {
      collection: 'experience',
      recordId: removedId,
      syncedAt: serverTimestamp(),
    })
    .commit();
  const cursor = (await getDoc(profile.ref)).get('syncedAt');

  const write = vi.fn<Writer>(async () => LETTER);
  await generateDocument(uid, await orderDocument(user), write);
  const seenByLapel = write.mock.calls[0]![0].profile;
  expect(seenByLapel.profile.headline).toBe('Skrevet i en anden app');
  expect(seenByLapel.items).toContainEqual(expect.objectContaining(skill));
  expect(seenByLapel.experience.map(({ id }) => id)).not.toContain(removedId);

  const changes = await getDocs(query(records('ledger'), where('syncedAt', '>', cursor)));
  expect(changes.docs.map((entry) => entry.get('delta'))).toEqual([-0.5]);
  expect(await balance()).toBe(2.5);
});
