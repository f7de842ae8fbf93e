import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Draws Paper's icons. They are decoration: the text or the button beside each one carries the label. */
export function Glyph({ name, size, color }: { name: string; size: number; color?: string }): ReactElement {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name as GlyphName}
      size={size}
      color={color}
      style={{ lineHeight: size, userSelect: 'none' }}
    />
  );
}
