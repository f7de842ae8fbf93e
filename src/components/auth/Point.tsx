import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';
import { layout } from '../../styles/metrics';
import { useLapelTheme, type Tone } from '../../styles/theme';
import { Hint } from '../shared/Hint';

interface Props {
  icon: string;
  title: string;
  text: string;
  tone?: Tone;
}

/** One statement in a list that explains something. */
export function Point({ icon, title, text, tone = 'info' }: Props): ReactElement {
  const { ink, ground } = useLapelTheme().tones[tone];
  return (
    <View style={styles.point}>
      <Avatar.Icon icon={icon} size={36} color={ink} style={{ backgroundColor: ground }} />
      <View style={[layout.fill, styles.text]}>
        <Text variant="titleSmall">{title}</Text>
        <Hint>{text}</Hint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: 12 }, text: { gap: 2 } });
