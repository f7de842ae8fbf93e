import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { readOnDevice, type Reading } from '../../domain/cvImport/readOnDevice';
import { LIMITS } from '../../types/limits';
import { Refusal } from '../../types/refusal';
import { deleteTemporaryFile } from '../files/temporaryFiles';
import { base64Of, bytesOf } from './pickedFile';

interface Steps {
  onPicked: (fileName: string) => void;
  readOnServer: (base64: string) => Promise<Reading>;
}

/** Lets the user choose a file and reads it. Null if they chose none. */
export async function pickCv({ onPicked, readOnServer }: Steps): Promise<Reading | null> {
  // Any type may be picked: providers mislabel files, and a greyed-out file does not say what to do instead.
  // iOS hands over a temporary copy anyway, so a second one in the cache would leave the first behind.
  const { assets } = await getDocumentAsync({
    base64: false,
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const file = assets?.[0];
  if (!file) return null;
  try {
    onPicked(file.name);
    if ((file.size ?? 0) > LIMITS.cvFileBytes) throw new Refusal('too_large');
    return readOnDevice(await bytesOf(file)) ?? (await readOnServer(await base64Of(file)));
  } finally {
    deleteTemporaryFile(file.uri);
  }
}
