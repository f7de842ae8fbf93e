import { globalAgent } from 'node:http';
import { createPageFetcher, publicAgent } from '../../functions/src/import/fetchPage';
import { localUrl } from '../addresses';

/** The production fetcher, which may also reach the sample ads, and nothing else on this machine. */
export const fetchDevPage = createPageFetcher((url) =>
  url.origin === localUrl('ads') ? globalAgent : publicAgent(url),
);
