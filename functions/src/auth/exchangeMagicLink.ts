import type { UserRecord } from 'firebase-admin/auth';
import type { z } from 'zod';
import type { EXCHANGE_MAGIC_LINK } from '../../../src/types/callables/magicLink';
import { deleteAccount } from '../account/deleteAccount';
import { deletedAccountMarker } from '../shared/userRecords';
import { spendCode, spendToken } from './links';
import { auth, normalizeEmail, unlessMissing } from './users';

type Proof = z.output<typeof EXCHANGE_MAGIC_LINK.request>;

const DIGIT_SEPARATORS = /[\s-]/g;

export async function exchangeMagicLink(proof: Proof): Promise<{ customToken: string }> {
  const user = await accountOf(await provenAddress(proof));
  return { customToken: await auth.createCustomToken(user.uid) };
}

async function provenAddress(proof: Proof): Promise<string> {
  if ('token' in proof) return spendToken(proof.token);
  const email = normalizeEmail(proof.email);
  await spendCode(email, proof.code.replace(DIGIT_SEPARATORS, ''));
  return email;
}

async function accountOf(email: string): Promise<UserRecord> {
  const user = await unlessMissing(auth.getUserByEmail(email));
  if (user) {
    const isHalfDeleted = (await deletedAccountMarker(user.uid).get()).exists;
    if (!isHalfDeleted) return user.emailVerified ? user : takeOver(user, email);
    await deleteAccount(user.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}

/** Anyone can open an account on an address that is not theirs. They lose their ways in before it is verified. */
async function takeOver({ uid, providerData }: UserRecord, email: string): Promise<UserRecord> {
  await auth.updateUser(uid, { providersToUnlink: providerData.map(({ providerId }) => providerId) });
  await auth.revokeRefreshTokens(uid);
  return auth.updateUser(uid, { email, emailVerified: true });
}
