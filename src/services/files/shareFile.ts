import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { OutgoingFile } from './outgoingFile';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared/');
}

/** Other apps show a file under the name that it has on disk. */
function writeUnderName({ name, bytes }: OutgoingFile): File {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  // Given the name as a segment, expo-file-system leaves [ and ] unescaped, which Android's URI parser refuses.
  const file = new File(`${folder.uri}${encodeURIComponent(name)}`);
  file.create({ overwrite: true });
  file.write(bytes);
  return file;
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  await shareAsync(writeUnderName(file).uri, { mimeType: file.mimeType, dialogTitle: file.name });
}

/** The share sheet of iOS can show a file. Android's only sends it on, so there a viewer is asked for. */
export async function openFile(file: OutgoingFile): Promise<void> {
  if (Platform.OS === 'ios') return shareFile(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: writeUnderName(file).contentUri,
    type: file.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

/** The copies outlive the share sheet, since the receiving app may read them later. */
export function clearSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
