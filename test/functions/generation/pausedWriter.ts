import { EventEmitter, once } from 'node:events';
import type { Writer } from '../../../functions/src/generation/generateDocument';
import type { Supervision } from '../../../functions/src/generation/supervise';
import { LETTER } from '../../rules/samples';

/** A writer that stays at work until the test lets it finish. */
export function pausedWriter() {
  const events = new EventEmitter();
  const finished = once(events, 'finish');
  const started = once(events, 'start').then(([supervision]) => supervision as Supervision);
  const write: Writer = async (_brief, supervision) => {
    events.emit('start', supervision);
    await finished;
    return LETTER;
  };
  return { write, started, finish: () => events.emit('finish') };
}
