import type { ReactElement } from 'react';
import type { Generation } from '../../hooks/useGenerate';
import { Button } from '../shared/Button';

export function GenerateButton({
  generation,
  label,
}: {
  generation: Generation;
  label: string;
}): ReactElement {
  const { blockers, starting, start } = generation;
  return (
    <Button grow mode="filled" label={label} disabled={blockers.length > 0} busy={starting} onPress={start} />
  );
}
