import { globalAgent } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { serve, type LocalServer } from '../../../../dev/serve';
import { createPageFetcher, publicAgent } from '../../../../functions/src/import/fetchPage';

// Both servers are this test's own, on loopback. `site` plays a public one; `inner` meets the real guard.
let site: LocalServer;
let inner: LocalServer;
const innerRequest = vi.fn((_request, response) => response.end('secret'));

beforeAll(async () => {
  inner = await serve(0, innerRequest);
  site = await serve(0, ({ url }, response) => {
    const location = {
      '/moved': '/ad',
      '/inward': inner.url,
      '/loop': '/loop',
      '/data': 'data:text/html,ad',
    }[url!];
    if (location) return response.writeHead(302, { location }).end();
    if (url === '/packed')
      return response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('a'.repeat(100_000)));
    if (url === '/stalled') return response.write('<html>');
    return response.writeHead(200, { 'Content-Type': 'text/html' }).end('ad');
  });
});
afterAll(() => Promise.all([site.close(), inner.close()]));

function fetchPage(url: string, caps = {}) {
  return createPageFetcher((next) => (next.origin === site.url ? globalAgent : publicAgent(next)), caps)(url);
}

test('a redirect is followed, and the page knows where it ended', async () => {
  expect(await fetchPage(`${site.url}/moved`)).toEqual({
    url: `${site.url}/ad`,
    status: 200,
    contentType: 'text/html',
    bytes: Buffer.from('ad'),
  });
});

test('an address that is not public is never reached: by number, by name or by a redirect', async () => {
  for (const url of [inner.url, inner.url.replace('127.0.0.1', 'localhost'), `${site.url}/inward`]) {
    await expect(fetchPage(url)).rejects.toThrow('not_public');
  }
  expect(innerRequest).not.toHaveBeenCalled();
});

test.each([
  ['/loop', {}, 'site_unreachable'],
  ['/data', {}, 'site_unreachable'],
  ['/packed', { bytes: 10_000 }, 'page_too_large'],
  ['/stalled', { timeMs: 100 }, 'site_unreachable'],
])('%s is given up', async (path, caps, reason) => {
  await expect(fetchPage(site.url + path, caps)).rejects.toThrow(reason);
});
