import { GoogleAuthProvider, signInWithCredential, signInWithCustomToken } from 'firebase/auth';
import type { z } from 'zod';
import { EXCHANGE_MAGIC_LINK } from '../../types/callables/magicLink';
import { callFunction, toRefusal } from '../firebase/call';
import type { FirebaseClient } from '../firebase/client';

function refuse(error: unknown): never {
  throw toRefusal(error);
}

/** The token from the mail's link, or the address and the code typed from it. */
export type MailProof = z.input<typeof EXCHANGE_MAGIC_LINK.request>;

export async function signInWithMail({ auth, functions }: FirebaseClient, proof: MailProof): Promise<void> {
  const { customToken } = await callFunction(functions, EXCHANGE_MAGIC_LINK, proof);
  await signInWithCustomToken(auth, customToken).catch(refuse);
}

export async function signInWithGoogle({ auth }: FirebaseClient, idToken: string): Promise<void> {
  await signInWithCredential(auth, GoogleAuthProvider.credential(idToken)).catch(refuse);
}
