import type { ReactNode } from 'react';
import { useIsPainted } from '../../hooks/useIsPainted';

/** Mounts `children` after the parent's first frame. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() ? children : null;
}
