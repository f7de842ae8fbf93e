import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 30;

let previous = { at: -Infinity, x: 0, y: 0 };

/** Call it for every tap. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  if (!event) return false;
  const first = previous;
  const tap = { at: event.timeStamp, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
  previous = tap;
  return tap.at - first.at < WITHIN_MS && Math.hypot(tap.x - first.x, tap.y - first.y) < WITHIN_POINTS;
}
