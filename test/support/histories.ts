import fc from 'fast-check';
import { expect } from 'vitest';
import type { Fields } from '../../src/services/sync/model';
import type { UserData } from '../../src/services/sync/userData';
import { job, letter, letterContent } from './syncRecords';

const DAY = 86_400_000;
const RECORDS = [
  { collection: 'jobs', id: 'job1' },
  { collection: 'jobs', id: 'job2' },
  { collection: 'documents', id: 'letter1' },
  { collection: 'documents', id: 'letter2' },
  { collection: 'profileItems', id: 'skill1' },
] as const;
type Target = (typeof RECORDS)[number];

export function startingRecords(userId: string) {
  return {
    jobs: [job('job1', { userId }), job('job2', { userId })],
    documents: [letter('letter1', 'job1', { userId }), letter('letter2', 'job2', { userId })],
  };
}

const KINDS = {
  edit: 10,
  remove: 1,
  wait: 7,
  offline: 2,
  online: 3,
  restart: 2,
  crash: 2,
  loseReplies: 2,
  clock: 2,
  delays: 2,
};

/** One thing that happens to one of two devices. Each kind reads the fields that it needs. */
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(KINDS).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as keyof typeof KINDS),
    })),
  ),
  device: fc.constantFrom(0, 1),
  target: fc.constantFrom(...RECORDS),
  count: fc.integer({ min: 1, max: 4 }),
  ms: fc.array(fc.constantFrom(0, 10, 700, 1_505, 4_000), { minLength: 3, maxLength: 3 }),
  clockError: fc.constantFrom(0, 1, -3_000, 3_000, -400 * DAY, 400 * DAY),
});

export const histories = fc.array(step, { minLength: 10, maxLength: 40, size: 'max' });

/** Remembers what the user did, and from that alone says how a history must end. */
export class Outcome {
  private readonly writes = new Map<string, Fields[]>();
  private readonly removed = new Set<string>();
  private edits = 0;

  constructor(uid: string) {
    for (const record of Object.values(startingRecords(uid)).flat()) this.writes.set(record.id, [record]);
  }

  async edit(data: UserData, { collection, id }: Target) {
    const text = `Edit ${++this.edits}`;
    const before = data.get(collection, id);
    const stored =
      collection === 'profileItems'
        ? data.save(collection, { id, profileId: data.uid, kind: 'skill', label: text })
        : data.update(
            collection,
            id,
            collection === 'jobs' ? { notes: text } : { content: letterContent(text) },
          );
    const after = data.get(collection, id);
    await stored;
    if (before) expect(JSON.stringify(after)).toContain(text);
    if (!after) return;
    expect(after.updatedAt).toBeGreaterThan(before?.updatedAt ?? 0);
    this.writes.set(id, [...(this.writes.get(id) ?? []), after]);
  }

  async remove(data: UserData, { collection, id }: Target) {
    if (!data.get(collection, id)) return;
    await data.remove(collection, id);
    this.removed.add(id).add(id.replace('job', 'letter'));
  }

  async expectOn(devices: UserData[], onServer: (target: Target) => unknown) {
    for (const target of RECORDS) {
      const stored = await onServer(target);
      const writes = this.removed.has(target.id) ? [] : (this.writes.get(target.id) ?? []);
      const last = Math.max(...writes.map((write) => write.updatedAt ?? 0));
      if (writes.length === 0) expect(stored).toBeUndefined();
      else expect(writes.filter((write) => write.updatedAt === last)).toContainEqual(stored);
      for (const data of devices) expect(data.get(target.collection, target.id)).toEqual(stored);
    }
  }
}
