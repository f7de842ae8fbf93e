import { StyleSheet } from 'react-native';

export const GUTTER = 16;
export const SECTION_GAP = 24;
export const CORNER = 12;
export const TOUCH_TARGET = 44;
export const CONTENT_WIDTH = 720;
export const SIDEBAR_FROM_WIDTH = 900;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: 12 },
  tightStack: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrapRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: 8 },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: GUTTER },
});
