import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

interface Asked {
  /** What the pattern's groups caught. */
  parts: string[];
  query: URLSearchParams;
  body: string;
}

/** A pattern for "METHOD /path", and its JSON answer. Undefined gives 404. */
export type Route = [RegExp, (asked: Asked) => unknown];

export async function answerByRoute(
  routes: Route[],
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const [path, search] = (request.url ?? '').split('?');
  const line = `${request.method} ${path}`;
  const [pattern, handle] = routes.find(([candidate]) => candidate.test(line)) ?? [];
  const answer = await handle?.({
    parts: pattern?.exec(line)?.slice(1) ?? [],
    query: new URLSearchParams(search),
    body: await text(request),
  });
  response.writeHead(answer === undefined ? 404 : 200, {
    'Content-Type': 'application/json',
    'Access-Control-Allow-Origin': '*',
  });
  response.end(JSON.stringify(answer ?? { error: { code: 404, message: 'Not found' } }));
}
