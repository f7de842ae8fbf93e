import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { serve, type LocalServer } from '../serve';
import { answerByRule } from './answers';
import { completionOf, readRequest } from './protocol';
import { fits, holds, type Cue, type ModelRequest, type Script } from './script';

const MOST_REQUESTS_KEPT = 2_000;

/**
 * An OpenAI-compatible server that answers by rule from the request that it gets.
 * Tests steer it with `PUT /script`, and read what it got with `GET /requests?marker=`.
 */
export function startModelServer(port: number): Promise<LocalServer> {
  const scripts = new Map<string, Cue[]>();
  const changes = new EventEmitter().setMaxListeners(Infinity);
  const requests: ModelRequest[] = [];

  function takeCue(request: ModelRequest): Cue & { marker: string } {
    for (const [marker, cues] of scripts) {
      const cue = holds(request, marker) && cues.find((candidate) => fits(candidate, request));
      if (!cue) continue;
      if (cue.times) cue.times -= 1;
      return { ...cue, marker };
    }
    return { marker: '' };
  }

  async function complete(request: ModelRequest, response: ServerResponse): Promise<object> {
    if (requests.push(request) > MOST_REQUESTS_KEPT) requests.shift();
    const cue = takeCue(request);
    if (cue.stall === 'body') response.write(' ');
    if (cue.stall) await once(changes, `script ${cue.marker}`);
    if (!cue.status) return completionOf({ ...cue, reply: cue.reply ?? answerByRule(request) });

    response.statusCode = cue.status;
    if (cue.retryAfterSeconds) response.setHeader('retry-after', cue.retryAfterSeconds);
    return { error: { message: 'The stand-in was told to fail.' } };
  }

  return serve(port, async (incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url ?? '/', 'http://localhost');
    response.setHeader('content-type', 'application/json');
    if (pathname.endsWith('/chat/completions')) {
      response.end(JSON.stringify(await complete(readRequest(await text(incoming)), response)));
    } else if (pathname === '/script') {
      const { marker, cues } = (await json(incoming)) as Script;
      scripts.set(marker, cues);
      changes.emit(`script ${marker}`);
      response.end('{}');
    } else if (pathname === '/requests') {
      response.end(
        JSON.stringify(requests.filter((request) => holds(request, searchParams.get('marker') ?? ''))),
      );
    } else response.writeHead(404).end('{}');
  });
}
