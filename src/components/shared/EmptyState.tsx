import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';
import { layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Hint } from './Hint';

interface Props {
  icon: string;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const { info } = useLapelTheme().tones;
  return (
    <View style={styles.empty}>
      <Avatar.Icon icon={icon} size={72} color={info.ink} style={{ backgroundColor: info.ground }} />
      <Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      <Hint centred>{message}</Hint>
      {children ? <View style={[layout.wrapRow, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 32,
    paddingHorizontal: 16,
  },
  title: { textAlign: 'center' },
  actions: { justifyContent: 'center', alignSelf: 'stretch', marginTop: 8 },
});
