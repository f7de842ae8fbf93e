import type { ItemFields } from '../../../types/profile';
import { isPeriod } from './periods';

export const EMAIL = /(?<![\p{L}\d._%+-])[\p{L}\d._%+-]{1,64}@(?:[\p{L}\d-]{1,63}\.){1,6}\p{L}{2,24}/u;

const SITE_ENDINGS = 'com|dk|org|net|io|dev|me|eu|co|uk|se|no|de|app|ai|edu|info|xyz|tech|design|example';
const WEB_ADDRESS = new RegExp(
  `(?<![\\p{L}\\d@._-])(?:(?:https?://|www\\.)[^\\s|]+|(?:[\\p{L}\\d-]{2,63}\\.){1,4}(?:${SITE_ENDINGS})(?![\\p{L}\\d@])(?:/[^\\s|]*)?)`,
  'iu',
);
/** Names of technologies that are spelled like a site. */
const NOT_A_SITE = /^(?:(?:asp|ado|vb|ml)\.net|socket\.io)$/i;

const PHONE = /(?<![\p{L}\d/._-])\(?\+?\(?\d(?:[ ().–-]{0,3}\d){6,14}(?![\d@])/gu;
const SITE_NAMES = ['LinkedIn', 'GitHub', 'GitLab', 'Behance', 'Dribbble', 'Instagram', 'Twitter', 'ORCID'];

export function findWebAddress(text: string): string | null {
  const address = WEB_ADDRESS.exec(text)?.[0].replace(/[.,;)\]]{1,3}$/, '');
  return address && !NOT_A_SITE.test(address) ? address : null;
}

export function findPhone(text: string): string | null {
  const numbers = text.match(PHONE) ?? [];
  return numbers.find((number) => number.replace(/\D/g, '').length >= 8 && !isPeriod(number)) ?? null;
}

export function withScheme(address: string): string {
  return /^https?:\/\//i.test(address) ? address : `https://${address}`;
}

export function linkItem(address: string, label: string = ''): ItemFields {
  const host = address.replace(/^(?:https?:\/\/)?(?:www\.)?/i, '').split('/')[0] ?? '';
  const site = SITE_NAMES.find((name) => host.toLowerCase().split('.').includes(name.toLowerCase()));
  return { kind: 'link', label: label || site || host, detail: null, url: withScheme(address) };
}
