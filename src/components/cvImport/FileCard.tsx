import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text } from 'react-native-paper';
import { CORNER, GUTTER, SECTION_GAP } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Hint } from '../shared/Hint';
import { Touchable } from '../shared/Touchable';
import { FILE_LIMITS } from './ReadFailure';

interface Props {
  /** The file that is being read. */
  readingName: string | null;
  disabled: boolean;
  onPress: () => void;
}

export function FileCard({ readingName, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation('cvImport');
  const { colors } = useLapelTheme();
  return (
    <Touchable role="button" disabled={disabled} onPress={() => onPress()} style={styles.ripple}>
      <View aria-live="polite" style={[styles.card, { borderColor: colors.outline }]}>
        {readingName ? (
          <ActivityIndicator aria-hidden size={40} />
        ) : (
          <Icon source="file-account-outline" size={40} color={colors.primary} />
        )}
        <Text variant="titleMedium" style={styles.title}>
          {readingName ? t('file.reading', { name: readingName }) : t('file.title')}
        </Text>
        <Hint centred>{t('file.formats', FILE_LIMITS)}</Hint>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ripple: { borderRadius: CORNER },
  card: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: SECTION_GAP,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER,
  },
  title: { maxWidth: '100%', textAlign: 'center' },
});
