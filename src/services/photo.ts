import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { deleteTemporaryFile } from './files/temporaryFiles';

/** About 300 dpi at the printed size, and well below the size limit of `profile.photo`. */
const PHOTO_SIZE_PX = 360;

/** Returns a JPEG data URI. Re-encoding strips the EXIF metadata, including the GPS position. */
async function createSquareThumbnail({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const cropSize = Math.min(width, height);
  // iOS enlarges a crop rectangle with a fractional origin. In a portrait, the face is above the centre.
  const originX = Math.floor((width - cropSize) / 2);
  const originY = Math.floor((height - cropSize) / 4);
  const image = await ImageManipulator.manipulate(uri)
    .crop({ originX, originY, width: cropSize, height: cropSize })
    .resize({ width: PHOTO_SIZE_PX })
    .renderAsync();
  const thumbnail = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
  deleteTemporaryFile(thumbnail.uri);
  return `data:image/jpeg;base64,${thumbnail.base64}`;
}

/** Returns a square JPEG as a data URI, or null if the user cancels the picker. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return null;
  try {
    return await createSquareThumbnail(asset);
  } finally {
    deleteTemporaryFile(asset.uri);
  }
}
