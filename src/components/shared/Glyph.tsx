import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

const CODE_POINTS: Record<string, number | string> = MaterialCommunityIcons.glyphMap;

/** Draws Paper's icons. They are decoration: the text or the button beside each one carries the label. */
export function Glyph({ name, size, color }: { name: string; size: number; color?: string }): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size }]}
    >
      {name in CODE_POINTS && String.fromCodePoint(Number(CODE_POINTS[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
});
