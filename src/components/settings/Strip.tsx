import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme, type Tone } from '../../styles/theme';

interface Props {
  icon: string;
  tone: Tone;
  message: string;
  children?: ReactNode;
}

export function Strip({ icon, tone, message, children }: Props): ReactElement {
  const { ink, ground } = useLapelTheme().tones[tone];
  useAnnouncement(message);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[layout.row, styles.strip, { backgroundColor: ground }]}
    >
      <Icon source={icon} size={16} color={ink} />
      <Text variant="labelMedium" style={[styles.message, { color: ink }]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: GUTTER, paddingRight: 6 },
  message: { flex: 1, paddingVertical: 7 },
});
