import type { Agent } from 'node:http';
import fetch, { FetchError } from 'node-fetch';
import { useAgent as filteringAgent } from 'request-filtering-agent';
import type { PageFailure } from '../../../src/types/callables/importJob';
import { Refusal } from '../../../src/types/refusal';

export interface FetchedPage {
  /** Where the redirects ended. */
  url: string | null;
  status: number;
  contentType: string | null;
  bytes: Buffer;
}

export type PageFetcher = (url: string) => Promise<FetchedPage>;

/** The size is counted after decompression, and the time covers redirects and the body. */
const CAPS = { bytes: 5 * 1024 * 1024, redirects: 8, timeMs: 25_000 };

const HEADERS = {
  'User-Agent': 'Mozilla/5.0 (compatible; Lapel/1.0; job ad import)',
  Accept: 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.1',
  'Accept-Language': 'da,en;q=0.9',
};

function failureOf(error: unknown): PageFailure {
  if (!(error instanceof FetchError)) return 'site_unreachable';
  if (error.type === 'max-size') return 'page_too_large';
  // The agent's refusal has no code or class of its own.
  return error.message.includes('is not allowed') ? 'not_public' : 'site_unreachable';
}

/** `agentFor` is asked anew at each redirect, and decides which addresses may be reached. */
export function createPageFetcher(
  agentFor: (url: URL) => Agent,
  caps: Partial<typeof CAPS> = {},
): PageFetcher {
  const { bytes, redirects, timeMs } = { ...CAPS, ...caps };
  return async (url) => {
    try {
      const response = await fetch(url, {
        agent: agentFor,
        headers: HEADERS,
        follow: redirects,
        size: bytes,
        signal: AbortSignal.timeout(timeMs),
      });
      // node-fetch follows a redirect to a `data:` address without asking the agent.
      if (!response.url.startsWith('http')) throw new Error('Not a web address');
      return {
        url: response.url,
        status: response.status,
        contentType: response.headers.get('content-type'),
        bytes: Buffer.from(await response.arrayBuffer()),
      };
    } catch (error) {
      throw new Refusal(failureOf(error));
    }
  };
}

/** Checks the address that the socket connects to, so a name that resolves to a private one is refused too. */
export function publicAgent(url: URL): Agent {
  return filteringAgent(url.href);
}

export const fetchPublicPage = createPageFetcher(publicAgent);
