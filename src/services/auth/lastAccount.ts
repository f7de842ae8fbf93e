import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '../../types/common';

const KEY = 'lapel-account';

const accountSchema = z.object({ uid: idSchema, email: z.string() });
export type Account = z.infer<typeof accountSchema>;

/** Who was signed in when the app last ran. Firebase Auth says so only after a round trip, or its timeout. */
export async function readLastAccount(): Promise<Account | undefined> {
  const text = await AsyncStorage.getItem(KEY);
  const [, stored] = attempt((): unknown => JSON.parse(text ?? 'null'));
  return accountSchema.safeParse(stored).data;
}

export function rememberAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(account));
}

export function forgetAccount(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
