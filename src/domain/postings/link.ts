import { LIMITS } from '../../types/limits';
import { exactly } from './phrases';

const SEPARATOR = /[\s<>"“”«»\u200b]+|\]\(/;
const WEB_SCHEME = /https?:\/\//i;
const BARE_ADDRESS = /^(?:[\p{L}\d-]{1,63}\.){1,8}[a-z]{2,24}(?::\d{2,5})?(?:[/?#]|$)/iu;
const OPENING_PUNCTUATION = /^[(['‘*]+/;
const CLOSING_PUNCTUATION = ".,;:!?'’*…]";
const TRACKING = exactly(`
  utm_.*, mtm_.*, pk_.*, mc_[ce]id, _hs.*, _ga, _gl, ~clid, [gw]braid, gad_.*, igshid, li_fat_id, trk~,
  trackingid, gh_src, lever-(?:source|origin).*, source, src, referr?er, iis, iisn`);
/** A fragment that is an app's route or holds an id, unlike "#apply". */
const ROUTE_FRAGMENT = /^#(?!:~:).*[/\d]/;

function withoutClosingPunctuation(word: string): string {
  let end = word.length;
  const closers = word.includes('(') ? CLOSING_PUNCTUATION : `${CLOSING_PUNCTUATION})`;
  while (end > 0 && closers.includes(word.charAt(end - 1))) end--;
  return word.slice(0, end);
}

function addressIn(text: string): string | undefined {
  const words = text.split(SEPARATOR);
  const withScheme = words.find((word) => WEB_SCHEME.test(word));
  if (withScheme) return withoutClosingPunctuation(withScheme.slice(withScheme.search(WEB_SCHEME)));
  const bare = words
    .map((word) => withoutClosingPunctuation(word.replace(OPENING_PUNCTUATION, '')))
    .filter((word) => BARE_ADDRESS.test(word));
  const address = bare.find((word) => word.includes('/')) ?? bare[0];
  return address && `https://${address}`;
}

/** These boards show an ad beside their search results, at an address that only a member can open. */
function publicAdAddress({ hostname, pathname, searchParams }: URL): string | undefined {
  if (/(?:^|\.)linkedin\.com$/.test(hostname)) {
    const id = /\/jobs\/view\/(?:[^/]*-)?(\d+)\/?$/.exec(pathname)?.[1] ?? searchParams.get('currentJobId');
    if (id && /^\d+$/.test(id)) return `https://www.linkedin.com/jobs/view/${id}`;
  }
  if (/(?:^|\.)indeed\.com$/.test(hostname)) {
    const id = searchParams.get('jk') ?? searchParams.get('vjk');
    if (id && /^\w+$/.test(id)) return `https://${hostname}/viewjob?jk=${id}`;
  }
  return undefined;
}

function parseUrl(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/** The web address in whatever was copied, without tracking parameters or a password. Null if it holds none. */
export function findLink(text: string): string | null {
  const url = parseUrl(addressIn(text) ?? '');
  if (!url) return null;
  // The query is kept as it was written: some servers don't accept it encoded anew.
  const query = url.search
    .slice(1)
    .split('&')
    .filter((pair) => pair && !TRACKING.test(pair.split('=', 1).join('')))
    .join('&');
  const fragment = ROUTE_FRAGMENT.test(url.hash) ? url.hash : '';
  const link = publicAdAddress(url) ?? `${url.origin}${url.pathname}${query && `?${query}`}${fragment}`;
  return link.length <= LIMITS.url ? link : null;
}

/** The links that lead to the same page as one from `findLink`: with or without https, www and a closing slash. */
export function linkSpellings(link: string): string[] {
  const { host, pathname, search, hash } = new URL(link);
  const page = host.replace(/^www\./, '') + pathname.replace(/\/$/, '');
  return ['https://', 'https://www.', 'http://', 'http://www.'].flatMap((start) =>
    ['', '/'].map((slash) => start + page + slash + search + hash),
  );
}
