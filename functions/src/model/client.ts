import { delay } from 'es-toolkit';
import OpenAI, { APIError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { z } from 'zod';
import { Refusal } from '../../../src/types/refusal';
import { readReply } from './readReply';

export interface Question<Reply> {
  /** Names the task and its reply's schema: letters, digits and underscores. */
  name: string;
  /** Our own words only. Describe the reply's shape here too: not every server enforces the schema. */
  instructions: string;
  /** Everything that a user or an ad wrote. It is sent as JSON in a message of its own, so it stays text. */
  data: object;
  /** Objects, arrays, strings, enums and nullables only. */
  reply: z.ZodType<Reply>;
  /** After so long with no answer the question is asked again, and the first answer wins. */
  patienceMs?: number;
}

export interface Model {
  /** Throws a Refusal: one of MODEL_FAILURES, `not_configured`, or `timeout` once `signal` aborts. */
  ask<Reply>(question: Question<Reply>, signal: AbortSignal): Promise<Reply>;
}

interface ModelSettings {
  url: string;
  key: string;
  name: string;
}

const RETRY_WAITS_MS = [400, 1_200, 3_000];
/** A server that asks for a longer wait leaves no time to write in. */
const LONGEST_WAIT_MS = 45_000;
const BUSY_STATUSES = [408, 409, 429];
const WRONG_SETTINGS_STATUSES = [401, 403, 404];

const SECOND_TRY_NOTES: Record<string, string> = {
  reply_invalid: 'Your last reply was not in the shape asked for. Reply with that JSON and nothing else.',
  reply_cut_off: 'Your last reply was cut off. Be briefer, and close the JSON.',
};

export function createModel({ url, key, name }: ModelSettings): Model {
  // Given no address, the client would silently use OpenAI's.
  if (![url, key, name].every((setting) => setting.trim())) throw new Refusal('not_configured');
  // The client's own retries sleep through an abort, and its debug log would hold users' text.
  const client = new OpenAI({ baseURL: url, apiKey: key, maxRetries: 0, logLevel: 'off' });

  async function send<Reply>(question: Question<Reply>, note: string, signal: AbortSignal): Promise<Reply> {
    // No token limit or temperature: servers disagree on their names, and some refuse them.
    const completion = await client.chat.completions.create(
      {
        model: name,
        messages: [
          { role: 'system', content: `${question.instructions}\n\n${note}`.trim() },
          { role: 'user', content: JSON.stringify(question.data) },
        ],
        response_format: zodResponseFormat(question.reply, question.name),
      },
      { signal },
    );
    return readReply(completion, question.reply);
  }

  /** Tries again after a busy or broken server, and once after an unusable reply. */
  async function persist<Reply>(question: Question<Reply>, signal: AbortSignal): Promise<Reply> {
    const waits = [...RETRY_WAITS_MS];
    let note = '';
    for (;;) {
      try {
        return await send(question, note, signal);
      } catch (error) {
        if (error instanceof Refusal) {
          const nextNote = SECOND_TRY_NOTES[error.reason];
          if (note || !nextNote) throw error;
          note = nextNote;
        } else await waitToRetry(error, waits.shift(), signal);
      }
    }
  }

  async function ask<Reply>(question: Question<Reply>, signal: AbortSignal): Promise<Reply> {
    const answered = new AbortController();
    const open = AbortSignal.any([signal, answered.signal]);
    const tries = [persist(question, open)];
    // A slow model cannot be told from a stalled one, so the first try runs on beside the second.
    if (question.patienceMs !== undefined) {
      tries.push(delay(question.patienceMs, { signal: open }).then(() => persist(question, open)));
    }
    try {
      return await Promise.race(tries);
    } catch (error) {
      throw signal.aborted ? new Refusal('timeout') : error;
    } finally {
      answered.abort();
    }
  }

  return { ask };
}

/** Only the status is passed on: a server's own message may quote the request. */
async function waitToRetry(error: unknown, waitMs: number | undefined, signal: AbortSignal): Promise<void> {
  const { status, headers }: Partial<APIError> = error instanceof APIError ? error : {};
  const cause = `The model's server ${status ? `answered ${status}` : 'gave no answer'}`;
  if (status && WRONG_SETTINGS_STATUSES.includes(status)) throw new Refusal('not_configured', cause);

  const mayPass = !status || status >= 500 || BUSY_STATUSES.includes(status);
  const askedMs = Number(headers?.get('retry-after')) * 1_000 || 0;
  if (!mayPass || waitMs === undefined || askedMs > LONGEST_WAIT_MS) {
    throw new Refusal('model_unavailable', cause);
  }
  await delay(Math.max(waitMs, askedMs), { signal });
}
