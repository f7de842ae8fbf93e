import { vi } from 'vitest';
import { openSyncEngine, type SyncEngine } from '../../../../src/services/sync/engine';
import type { FeedName, Remote, ServerRecord } from '../../../../src/services/sync/model';
import { Refusal } from '../../../../src/types/refusal';
import { UID } from '../../../support/syncRecords';
import { Disk } from './disk';
import type { Server } from './server';

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Lets every pause, retry and late reply run out. Tests that use it run on fake timers. */
export const settle = () => vi.advanceTimersByTimeAsync(120_000);

/** The real sync engine, on a disk, a clock and a connection that a test controls. */
export class Device {
  engine!: SyncEngine;
  online = true;
  clockError = 0;
  delays = { request: 10, reply: 10, feed: 10 };
  repliesToLose = 0;
  /** The app dies when it has made this many more writes to its disk. */
  writesLeft = Infinity;
  recordsRead = 0;
  private run = 0;
  private readonly cutOffs = new Set<() => void>();

  constructor(
    private readonly server: Server,
    readonly disk = new Disk(),
  ) {}

  get data() {
    return this.engine.data;
  }

  get status() {
    return this.engine.status.getState();
  }

  now = () => Date.now() + this.clockError;

  /** Starts the app, killing it first if it runs. */
  async start() {
    const run = ++this.run;
    await this.engine?.close();
    this.writesLeft = Infinity;
    const alive = () => run === this.run && this.writesLeft > 0;
    const storage = this.disk.storage(() => alive() && this.writesLeft-- > 0);
    this.engine = await openSyncEngine({ uid: UID, storage, remote: this.remote(alive), now: this.now });
    this.engine.sender.setOnline(this.online);
    return this;
  }

  setOnline(online: boolean) {
    this.online = online;
    this.engine.sender.setOnline(online);
    if (!online) for (const cutOff of [...this.cutOffs]) cutOff();
  }

  private remote(alive: () => boolean): Remote {
    const ask = async <Answer>(answer: () => Answer) => {
      if (!this.online || !alive()) throw new Refusal('unreachable');
      await sleep(this.delays.request);
      const reply = answer();
      await sleep(this.delays.reply);
      if (!this.online || this.repliesToLose-- > 0) throw new Refusal('timeout');
      return reply;
    };
    return {
      send: (edit) => ask(() => this.server.commit(edit)),
      read: (address) => ask(() => this.server.read(address)),
      listen: (...args) => this.listen(...args),
    };
  }

  /** One feed keeps its order. Feeds overtake each other, and replies. */
  private listen(...[feed, since, onRecords, onError]: Parameters<Remote['listen']>) {
    let due = 0;
    const deliver = (records: ServerRecord[], caughtUp: boolean) => {
      due = Math.max(due, Date.now() + this.delays.feed);
      setTimeout(() => {
        if (!this.cutOffs.has(cutOff)) return;
        this.recordsRead += records.length;
        onRecords(records, caughtUp);
        if (!caughtUp) cutOff();
      }, due - Date.now());
    };
    const watcher = (name: FeedName, record: ServerRecord) => {
      if (name === feed && record.syncedAt > since) deliver([record], true);
    };
    const stop = () => {
      this.server.watchers.delete(watcher);
      this.cutOffs.delete(cutOff);
    };
    const cutOff = () => {
      stop();
      onError();
    };
    this.cutOffs.add(cutOff);
    if (this.online) this.server.watchers.add(watcher);
    // Offline, Firestore answers with no documents.
    deliver(this.online ? this.server.since(feed, since) : [], this.online);
    return stop;
  }
}
