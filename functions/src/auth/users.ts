import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';
import { adminApp } from '../shared/firebase';

export const auth = getAuth(adminApp);

/** One spelling for each address, so that one person gets one account and one rate limit. */
export function normalizeEmail(email: string): string {
  return email.normalize('NFC').toLowerCase();
}

export async function unlessMissing<Result = UserRecord>(
  request: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return undefined;
    throw error;
  }
}
