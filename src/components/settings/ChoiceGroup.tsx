import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../styles/metrics';
import { Chip } from '../shared/Chip';

interface Props<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({
  title,
  labels,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="labelLarge">{title}</Text>
      <View role="radiogroup" aria-label={title} style={layout.wrapRow}>
        {(Object.keys(labels) as Value[]).map((choice) => (
          <Chip
            key={choice}
            label={labels[choice]}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });
