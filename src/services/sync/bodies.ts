import { chunk } from 'es-toolkit';
import type { SyncEngine } from './engine';
import { BODIES, COLLECTIONS, type Address } from './model';
import type { Replica } from './replica';

const READ_AT_ONCE = 20;

/** Whether a job's text or a document's content was given up by a full store, or is damaged. */
export function lacksBody(replica: Replica, address: Address): boolean {
  const body = BODIES[address.collection];
  const version = replica.shown(address);
  // The body is read first: that is what finds a damaged one.
  return !!body && version?.record[body.field] === body.blank && !!version.partial;
}

export async function restoreBodies({ replica, data }: SyncEngine): Promise<void> {
  const lacking = COLLECTIONS.flatMap((collection) =>
    replica.list(collection).map(({ id }) => ({ collection, id })),
  ).filter((address) => lacksBody(replica, address));
  for (const addresses of chunk(lacking, READ_AT_ONCE)) {
    await Promise.all(addresses.map(({ collection, id }) => data.refresh(collection, id)));
  }
}
