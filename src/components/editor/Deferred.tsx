import { useDeferredValue, type ReactNode } from 'react';

/** Its children follow a keystroke once that has been answered, so that they never hold typing up. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
