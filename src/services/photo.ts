import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** About 300 dots an inch on a CV, and well inside the profile record's limit. */
const SIDE = 360;

/** A small square JPEG as a data address, or null if the user picks nothing. Encoding it anew drops its location data. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets?.[0]) return null;
  const { uri, width, height } = assets[0];
  const side = Math.min(width, height);
  // In a tall picture the face is above the middle.
  const square = { originX: (width - side) / 2, originY: (height - side) / 4, width: side, height: side };
  const image = await ImageManipulator.manipulate(uri).crop(square).resize({ width: SIDE }).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}
