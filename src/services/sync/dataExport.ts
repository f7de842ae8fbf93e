import { restoreBodies } from './bodies';
import type { SyncEngine } from './engine';
import { COLLECTIONS } from './model';

/** Every record of the user as JSON, unsent edits included. Rejects rather than leave out a body that it cannot fetch. */
export async function exportUserData(engine: SyncEngine, email: string, now: Date): Promise<string> {
  await restoreBodies(engine);
  const records = Object.fromEntries(COLLECTIONS.map((name) => [name, engine.data.list(name)]));
  return JSON.stringify(
    { exportedAt: now.toISOString(), account: { id: engine.data.uid, email }, ...records },
    null,
    2,
  );
}
