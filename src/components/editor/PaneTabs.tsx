import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import type { DocumentType } from '../../types/choices';
import { Touchable } from '../shared/Touchable';

const PANES = ['document', 'evidence'] as const;
export type Pane = (typeof PANES)[number];

interface Props {
  type: DocumentType;
  value: Pane;
  onChange: (pane: Pane) => void;
}

export const PaneTabs = memo(function PaneTabs({ type, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useLapelTheme();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
      {PANES.map((pane) => (
        <Touchable
          key={pane}
          role="tab"
          aria-selected={pane === value}
          onPress={() => {
            Keyboard.dismiss();
            onChange(pane);
          }}
          style={[styles.tab, pane === value && { borderColor: colors.primary }]}
        >
          <Text
            variant="labelLarge"
            style={{ color: pane === value ? colors.primary : colors.onSurfaceVariant }}
          >
            {t(`panes.${type}.${pane}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flex: 1,

    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
