import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { layout } from '../../styles/metrics';
import { useLapelTheme, type Tone } from '../../styles/theme';

interface Props {
  label: string;
  icon?: string;
  tone?: Tone;
}

/** A small fact that cannot be tapped. */
export function Tag({ label, icon, tone = 'neutral' }: Props): ReactElement {
  const { ink, ground } = useLapelTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: ground }]}>
      {icon && <Icon source={icon} size={14} color={ink} />}
      <Text variant="labelMedium" style={[layout.shrink, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
