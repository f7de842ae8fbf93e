import { useEffect, useState, type ReactElement } from 'react';
import type { Generation } from '../../hooks/useGenerate';
import { Button } from '../shared/Button';

/** The button appears where Next was, and one tap too many must not spend credits before the cost is seen. */
const ARMED_AFTER_MS = 400;

export function GenerateButton({
  generation,
  label,
}: {
  generation: Generation;
  label: string;
}): ReactElement {
  const { blockers, starting, start } = generation;
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      grow
      mode="filled"
      label={label}
      disabled={!armed || blockers.length > 0}
      busy={starting}
      onPress={start}
    />
  );
}
