import type { Face } from '../../domain/pages/fonts';
import { readAsset } from './readAsset';

const FILES: Record<Face, number> = {
  'Inter-Regular': require('../../../assets/fonts/documents/Inter-Regular.ttf'),
  'Inter-SemiBold': require('../../../assets/fonts/documents/Inter-SemiBold.ttf'),
  'EBGaramond-Italic': require('../../../assets/fonts/documents/EBGaramond-Italic.ttf'),
  'EBGaramond-Regular': require('../../../assets/fonts/documents/EBGaramond-Regular.ttf'),
  'EBGaramond-SemiBold': require('../../../assets/fonts/documents/EBGaramond-SemiBold.ttf'),
  'FiraSans-Regular': require('../../../assets/fonts/documents/FiraSans-Regular.ttf'),
  'FiraSans-SemiBold': require('../../../assets/fonts/documents/FiraSans-SemiBold.ttf'),
};

const loaded = new Map<Face, string>();

export async function loadFont(face: Face): Promise<string> {
  const font = loaded.get(face) ?? (await readAsset(FILES[face]));
  loaded.set(face, font);
  return font;
}
