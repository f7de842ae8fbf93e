import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Evidence } from '../../domain/matching/verdict';
import { useLapelTheme } from '../../styles/theme';

interface Props {
  evidence: Evidence[];
  /** For a letter, which has no sections to name. */
  unplaced?: boolean;
}

/** The user's own lines, each with where it stands. */
export function EvidenceLines({ evidence, unplaced }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLapelTheme();
  const ink = { color: colors.onSurfaceVariant };
  return (
    <>
      {evidence.map(({ text, label, section }, index) => (
        <View key={index} style={[styles.quote, { borderColor: colors.outlineVariant }]}>
          <Text variant="bodySmall" style={ink}>
            {text}
          </Text>
          {!unplaced && (
            <Text variant="labelSmall" style={ink}>
              {label ?? t(`sections.${section}`)}
            </Text>
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 2, paddingLeft: 8, marginTop: 2, gap: 2 } });
