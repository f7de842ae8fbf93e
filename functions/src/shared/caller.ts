import type { CallableRequest } from 'firebase-functions/https';
import { Refusal } from '../../../src/types/refusal';

export function verifiedUser({ auth }: CallableRequest): string {
  if (auth?.token.email_verified !== true) throw new Refusal('unauthenticated');
  return auth.uid;
}

/** A deleted user's token works for another hour. */
export async function liveUser(call: CallableRequest): Promise<string> {
  const uid = verifiedUser(call);
  const { deletedAccountMarker } = await import('./userRecords');
  if ((await deletedAccountMarker(uid).get()).exists) throw new Refusal('unauthenticated');
  return uid;
}

/** The address that Google's front end saw. It comes last: a caller can make up those before it. */
export function networkAddress({ rawRequest }: CallableRequest): string | undefined {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
}
