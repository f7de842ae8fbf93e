import { noop } from 'es-toolkit';
import { RECORD_SCHEMAS } from '../../types/collections';
import { Refusal } from '../../types/refusal';
import { retryDelay } from './backOff';
import { pathOf, type Edit, type Remote } from './model';
import { refresh } from './reading';
import type { Replica } from './replica';
import type { SyncStatusStore } from './status';

/** Edits go out once typing has paused this long, or has gone on for the longest wait. */
const QUIET_MS = 1_500;
const LONGEST_WAIT_MS = 10_000;
const SENT_AT_ONCE = 8;

/** Drains the queue to the server. */
export class Sender {
  private online = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private overdue: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | null = null;
  private failures = 0;

  constructor(
    private readonly replica: Replica,
    private readonly remote: Remote,
    private readonly status: SyncStatusStore,
  ) {}

  setOnline(online: boolean): void {
    this.online = online;
    this.failures = 0;
    this.status.setState({ stalled: false });
    this.flush();
  }

  /** Waits for a pause, so that a burst of saves costs one write. */
  schedule(): void {
    if (!this.online || this.failures > 0 || this.waiting().length === 0) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.flush(), QUIET_MS);
    this.overdue ??= setTimeout(() => this.flush(), LONGEST_WAIT_MS);
  }

  /** Sends now. A failure shows in the status and is tried again. */
  flush(): void {
    this.clearTimers();
    this.drain().catch(noop);
  }

  /** Resolves once the server has answered every edit made before the call. */
  async drain(): Promise<void> {
    // A pass under way may have started before the caller's last edit, or before the network came back.
    if (this.running) await this.running.catch(noop);
    this.running ??= this.pass().finally(() => {
      this.running = null;
    });
    await this.running;
  }

  private waiting(): Edit[] {
    return this.replica.edits().filter((edit) => !edit.refused);
  }

  private clearTimers(): void {
    clearTimeout(this.timer);
    clearTimeout(this.overdue);
    this.overdue = undefined;
  }

  private async pass(): Promise<void> {
    this.clearTimers();
    const sent = new Set<string>();
    try {
      for (let edits = this.next(sent); edits.length > 0; edits = this.next(sent)) {
        if (!this.online) throw new Refusal('offline');
        for (const edit of edits) sent.add(pathOf(edit));
        const results = await Promise.allSettled(edits.map((edit) => this.send(edit)));
        const failure = results.find((result) => result.status === 'rejected');
        if (failure) throw failure.reason;
      }
      this.failures = 0;
      this.status.setState({ stalled: false });
      this.schedule();
    } catch (error) {
      this.clearTimers();
      if (this.online) this.timer = setTimeout(() => this.flush(), retryDelay(this.failures++));
      this.status.setState({ stalled: true });
      throw error;
    }
  }

  /** Consent goes first and alone. Any other record goes once in a pass, or typing would send every keystroke. */
  private next(sent: Set<string>): Edit[] {
    const waiting = this.waiting();
    const consent = waiting.find((edit) => edit.collection === 'consent');
    return consent ? [consent] : waiting.filter((edit) => !sent.has(pathOf(edit))).slice(0, SENT_AT_ONCE);
  }

  private async send(edit: Edit): Promise<void> {
    const { collection, version } = edit;
    // The rules cannot look inside a document's content, and no device could read back one that is malformed.
    if (version && !RECORD_SCHEMAS[collection].safeParse(version.record).success) {
      this.replica.refuse(edit);
    } else if ((await this.remote.send(edit)) === 'denied') {
      // The rules also deny an edit that lost, arrived earlier, or is to a deleted record. Reading settles those.
      await refresh(this.replica, this.remote, edit);
      this.replica.refuse(edit);
    } else if (version) {
      this.replica.receive(collection, version);
    } else {
      this.replica.receiveDeletion(edit);
    }
  }
}
