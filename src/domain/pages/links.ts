import { trimEnd } from 'es-toolkit';
import { isEmailAddress } from '../../types/formRules';
import { printable, type Phrase, type Span } from './outline';

const WEB_SCHEME = /^https?:\/\//i;
const HOST_AND_PATH = /^[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(:\d+)?([/?#]\S*)?$/u;
const ADDRESS_IN_TEXT = /(?:^| )(https?:\/\/\S+)/i;
const CLOSING_MARKS = [...'.,;:!?)'];
const PHONE_NUMBER = /^\+?\d{5,15}$/;
/** "(0)" is the trunk prefix in "+44 (0)20 …", which is not dialled. */
const PHONE_SPACING = /\(0\)|[\s().-]/g;
const NOT_ASCII = /[^!-~]+/g;

function webHref(address: string): string | undefined {
  const bare = address.replace(WEB_SCHEME, '');
  if (!HOST_AND_PATH.test(bare)) return undefined;
  return (bare === address ? `https://${address}` : address).replace(NOT_ASCII, encodeURI);
}

/** A web address without its scheme, as a link. Anything else is shown as typed and leads nowhere. */
export function webLink(typed: string): Span {
  const text = printable(typed);
  const href = webHref(text);
  return href ? { text: trimEnd(text.replace(WEB_SCHEME, ''), '/'), href, emphasis: 'link' } : { text };
}

export function emailLink(typed: string): Span {
  const text = printable(typed);
  if (!isEmailAddress(text)) return { text };
  return { text, href: `mailto:${text.split('@').map(encodeURIComponent).join('@')}` };
}

export function phoneLink(text: string): Span {
  const number = text.replace(PHONE_SPACING, '');
  return PHONE_NUMBER.test(number) ? { text, href: `tel:${number}` } : { text };
}

/** Running text as typed, with its http(s) addresses as links. */
export function prose(typed: string): Phrase {
  return printable(typed)
    .split(ADDRESS_IN_TEXT)
    .map((text) => {
      const href = WEB_SCHEME.test(text) ? webHref(trimEnd(text, CLOSING_MARKS)) : undefined;
      return href ? { text, href, emphasis: 'link' } : { text };
    });
}
