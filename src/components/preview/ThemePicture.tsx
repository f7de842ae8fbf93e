import type { ReactElement } from 'react';
import { Image, StyleSheet, type ImageSourcePropType } from 'react-native';
import { A4 } from '../../domain/pages/page';
import { useLapelTheme } from '../../styles/theme';
import type { Choices, DocumentType, Theme } from '../../types/choices';
import type { Language } from '../../types/common';

const PICTURES: Record<`${Theme}-${DocumentType}-${Language}`, ImageSourcePropType> = {
  'classic-cv-da': require('../../../assets/themes/classic-cv-da.jpg'),
  'classic-cv-en': require('../../../assets/themes/classic-cv-en.jpg'),
  'classic-letter-da': require('../../../assets/themes/classic-letter-da.jpg'),
  'classic-letter-en': require('../../../assets/themes/classic-letter-en.jpg'),
  'compact-cv-da': require('../../../assets/themes/compact-cv-da.jpg'),
  'compact-cv-en': require('../../../assets/themes/compact-cv-en.jpg'),
  'compact-letter-da': require('../../../assets/themes/compact-letter-da.jpg'),
  'compact-letter-en': require('../../../assets/themes/compact-letter-en.jpg'),
  'modern-cv-da': require('../../../assets/themes/modern-cv-da.jpg'),
  'modern-cv-en': require('../../../assets/themes/modern-cv-en.jpg'),
  'modern-letter-da': require('../../../assets/themes/modern-letter-da.jpg'),
  'modern-letter-en': require('../../../assets/themes/modern-letter-en.jpg'),
};

interface Props extends Pick<Choices, 'type' | 'theme' | 'language'> {
  width: number;
}

/** A sample's first page. */
export function ThemePicture({ type, theme, language, width }: Props): ReactElement {
  const { colors } = useLapelTheme();
  const size = { width, height: (width * A4.height) / A4.width };
  return (
    <Image
      aria-hidden
      source={PICTURES[`${theme}-${type}-${language}`]}
      style={[styles.picture, size, { borderColor: colors.outlineVariant }]}
    />
  );
}

const styles = StyleSheet.create({ picture: { borderWidth: 1, borderRadius: 4 } });
