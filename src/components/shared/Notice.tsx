import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CORNER, layout } from '../../styles/metrics';
import { useLapelTheme, type Tone } from '../../styles/theme';

const ICONS: Record<Tone, string> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  accent: 'clock-alert-outline',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon = ICONS[tone], children }: Props): ReactElement {
  const { ink, ground } = useLapelTheme().tones[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? message : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon source={icon} size={20} color={ink} />
      <View style={[layout.fill, layout.tightStack]}>
        {title && <Text variant="titleSmall">{title}</Text>}
        <Text variant="bodyMedium">{message}</Text>
        {children ? <View style={[layout.wrapRow, styles.actions]}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, borderRadius: CORNER, padding: 14 },
  actions: { marginTop: 6 },
});
