import { throttle } from 'es-toolkit';
import type { Progress, TailoredDocument } from '../../../src/types/document';
import { synced, userCollection } from '../shared/userRecords';
import { stampAfter } from './order';

const WRITE_EVERY_MS = 600;

interface ProgressReporter {
  report: (progress: Progress) => void;
  /** Resolves once no write is left that could land after the result. */
  stop: () => Promise<void>;
}

export function progressReporter({ id, userId, updatedAt }: TailoredDocument): ProgressReporter {
  const record = userCollection(userId, 'documents').doc(id);
  let stamp = updatedAt;
  let isStopped = false;
  let writes: Promise<unknown> = Promise.resolve();

  const write = throttle((progress: Progress) => {
    stamp = stampAfter(stamp);
    const changes = synced({ progress, updatedAt: stamp });
    // An update cannot bring back a deleted record, and a lost one costs only a step of the progress bar.
    writes = writes.then(() => record.update(changes)).catch(() => undefined);
  }, WRITE_EVERY_MS);

  return {
    report: (progress): void => {
      if (!isStopped) write({ ...progress });
    },
    stop: async (): Promise<void> => {
      isStopped = true;
      write.cancel();
      await writes;
    },
  };
}
