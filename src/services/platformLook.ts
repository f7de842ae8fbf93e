import { Appearance } from 'react-native';
import type { Language } from '../types/common';

export interface Look {
  appearance: 'system' | 'light' | 'dark';
  language: Language;
}

/** The keyboard, pickers and share sheets follow the app's appearance. */
export function tellPlatform({ appearance }: Look): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
