import { isEqual } from 'es-toolkit';
import type { Progress, ProgressPart } from '../../../src/types/document';

const STAGES = ['writing', 'checking', 'mending', 'done'] as const;
type Stage = (typeof STAGES)[number];

export type Advance = (stage: Stage) => void;
/** Registers a task that works on these parts, at the stage `writing`. */
export type Follow = (...parts: ProgressPart[]) => Advance;

/** A part is as far as its slowest task. */
export function trackProgress(onProgress?: (progress: Progress) => void): {
  follow: Follow;
  report: () => void;
} {
  const tasks: { parts: ProgressPart[]; stage: Stage }[] = [];
  let reported: Progress = {};

  function report(): void {
    const slowestLast = [...tasks].sort((a, b) => STAGES.indexOf(b.stage) - STAGES.indexOf(a.stage));
    const progress: Progress = Object.fromEntries(
      slowestLast.flatMap(({ parts, stage }) => parts.map((part) => [part, stage])),
    );
    if (isEqual(progress, reported)) return;
    reported = progress;
    onProgress?.(progress);
  }

  function follow(...parts: ProgressPart[]): Advance {
    const task = { parts, stage: 'writing' as Stage };
    tasks.push(task);
    return (stage) => {
      task.stage = stage;
      report();
    };
  }

  return { follow, report };
}
