import { startTransition, useEffect, useState } from 'react';

/** False until the first frame after mount. It becomes true in a transition, which user input can interrupt. */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted;
}
