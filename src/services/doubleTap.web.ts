import type { MouseEvent } from 'react';

/** A browser counts the clicks itself. */
export function isSecondTap(event: MouseEvent): boolean {
  return event.detail === 2;
}
