import { Directory, File, Paths } from 'expo-file-system';

/** Subdirectories of `Paths.cache` that Expo modules write to and never clean up. */
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Also removes files whose URI the app never receives, such as the input of Android's image cropper. */
export function deleteTemporaryDirectories(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
