import { omit } from 'es-toolkit';
import {
  BODIES,
  type Address,
  type Edit,
  type FeedName,
  type ServerRecord,
} from '../../../../src/services/sync/model';

type Data = Record<string, any>;

/** Firestore with the ordering rules of firestore.rules. test/sync holds the real ones to the same outcomes. */
export class Server {
  readonly watchers = new Set<(feed: FeedName, record: ServerRecord) => void>();
  readonly accepted: Edit[] = [];
  /** Stands for a rule about a record's fields. */
  forbids: (edit: Edit) => boolean = () => false;
  private readonly stored = new Map<string, ServerRecord & { feed: FeedName }>();
  private lastStamp = 0;

  get(feed: FeedName, id: string) {
    return this.stored.get(`${feed}/${id}`)?.data as Data | undefined;
  }

  since(feed: FeedName, cursor: number): ServerRecord[] {
    return [...this.stored.values()].filter((record) => record.feed === feed && record.syncedAt > cursor);
  }

  put(feed: FeedName, id: string, data: Data, syncedAt = Math.max(Date.now() * 1000, this.lastStamp + 1)) {
    this.lastStamp = Math.max(this.lastStamp, syncedAt);
    const record = { feed, id, data: JSON.parse(JSON.stringify(data)), syncedAt };
    this.stored.set(`${feed}/${id}`, record);
    for (const watcher of this.watchers) watcher(feed, record);
  }

  read({ collection, id }: Address): ServerRecord | 'deleted' | 'missing' {
    return (
      this.stored.get(`${collection}/${id}`) ??
      (this.get('deletions', `${collection}_${id}`) ? 'deleted' : 'missing')
    );
  }

  commit(edit: Edit): 'accepted' | 'denied' {
    const { collection, id, version } = edit;
    if (this.forbids(edit)) return 'denied';
    if (version) {
      const before = this.get(collection, id);
      const body = BODIES[collection]?.field;
      const after: Data =
        version.partial && body
          ? { [body]: before?.[body], ...omit(version.record, [body]) }
          : version.record;
      if (this.read(edit) === 'deleted') return 'denied';
      if (before && after.updatedAt <= before.updatedAt) return 'denied';
      if ((after.aiWithdrawnAt ?? 0) < (before?.aiWithdrawnAt ?? 0)) return 'denied';
      this.put(collection, id, after);
    } else {
      this.stored.delete(`${collection}/${id}`);
      this.put('deletions', `${collection}_${id}`, { collection, recordId: id });
    }
    this.accepted.push(edit);
    return 'accepted';
  }
}
