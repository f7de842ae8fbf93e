import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Mounts its children once what is around them has been drawn, in a render that a tap can interrupt. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted ? children : null;
}
