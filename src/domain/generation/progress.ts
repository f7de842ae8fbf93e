import { meanBy } from 'es-toolkit';
import { PROGRESS_PARTS, type Progress, type ProgressPart } from '../../types/document';

type Stage = NonNullable<Progress[ProgressPart]>;

const SHARE_DONE: Record<Stage, number> = { writing: 0.15, checking: 0.65, mending: 0.8, done: 1 };

/** The parts that the server has begun on, in a fixed order. */
export function partsUnderWay(progress: Progress): { part: ProgressPart; stage: Stage }[] {
  return PROGRESS_PARTS.flatMap((part) => {
    const stage = progress[part];
    return stage ? [{ part, stage }] : [];
  });
}

/** From 0 to 1. */
export function shareDone(progress: Progress): number {
  const parts = partsUnderWay(progress);
  return parts.length === 0 ? 0 : meanBy(parts, ({ stage }) => SHARE_DONE[stage]);
}
