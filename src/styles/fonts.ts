import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

export const FONT = {
  regular: 'PublicSans-Regular',
  semibold: 'PublicSans-SemiBold',
  bold: 'PublicSans-Bold',
};

export const FONT_FILES: Record<string, FontSource> = {
  ...MaterialCommunityIcons.font,
  [FONT.regular]: require('../../assets/fonts/PublicSans-Regular.ttf'),
  [FONT.semibold]: require('../../assets/fonts/PublicSans-SemiBold.ttf'),
  [FONT.bold]: require('../../assets/fonts/PublicSans-Bold.ttf'),
};
