import { compact } from 'es-toolkit';
import type { ItemFields, ProfileFields } from '../../../types/profile';
import { EMAIL, findPhone, findWebAddress, linkItem } from './addresses';
import { readLabelledItems } from './items';
import { textOf, type Line } from './line';
import { DOCUMENT_TITLE, findName } from './name';
import { couldBeTown, isKnownPlace, placeLikelihood } from './places';
import { TITLE } from './vocabulary';
import { alternatives, anyWord, hasContent, trimMarks, wordsOf } from './words';

interface ContactReading {
  profile: ProfileFields;
  items: ItemFields[];
  unplaced: string[];
}

const CHANNEL_LABELS = anyWord(
  `e-?mail(?:_?ad+resse?)? mail (?:tele)?phone(?:_number)? tel tlf telefon(?:nummer|nr)? nr mobile? mobil(?:nummer|nr) mob cell
  home work personal web(?:site)? hjemmeside linkedin github portfolio (?:full_|fulde_)?na(?:me|vn) [emptw](?=:)`,
  'giu',
);
const PLACE_LABEL = new RegExp(
  `^(?:${alternatives('address location city adresse bopæl by(?=:)')})(?::| ) ?`,
  'iu',
);
const HEADLINE_LABEL =
  /^(?:title|titel|stilling|desired employment[^:]*|occupational field|job applied for): /i;
const STREET =
  /^\p{L}[\p{L}. ]{0,40}(?:vej|gade|all[eé]|boulevard|plads|vænget?|parken|stræde|torv|bakken|toften) \d|^\d+ [\p{L} ]{2,40} (?:street|st|road|rd|avenue|ave|lane|drive)\b/iu;
const SEPARATOR = / ?[|•·] ?| [—–/-] /;
const MAX_HEADLINE_WORDS = 14;

/** A table sets a label and its value in two cells. */
function phrasesOf(texts: string[]): string[] {
  const [label = '', value] = texts;
  const isLabel =
    label.endsWith(':') ||
    PLACE_LABEL.test(`${label}:`) ||
    /^(?:født|fødselsdato|date of birth|nationality|nationalitet|sprog|kørekort)$/i.test(label);
  return isLabel && texts.length === 2 && wordsOf(label).length <= 3
    ? [`${trimMarks(label)}: ${value}`]
    : texts;
}

/** Takes the name, e-mail address, phone number and links out of a text, and gives back the rest. */
function takeChannels(text: string, { profile, items }: ContactReading): string {
  let rest = compact([profile.email, profile.fullName]).reduce(
    (left, known) => left.replace(known, ' | '),
    text,
  );
  for (let address = findWebAddress(rest); address; address = findWebAddress(rest)) {
    items.push(linkItem(address));
    rest = rest.replace(address, ' | ');
  }
  const phone = findPhone(rest);
  if (phone && (!profile.phone || profile.phone === phone)) {
    profile.phone = phone;
    rest = rest.replace(phone, ' | ');
  }
  return rest;
}

function isAddress(text: string): boolean {
  const lastPiece = text.split(', ').at(-1) ?? '';
  return (
    PLACE_LABEL.test(text) ||
    STREET.test(text) ||
    placeLikelihood(text) !== 'no' ||
    (/\d/.test(text) && !text.includes(':') && isKnownPlace(lastPiece))
  );
}

function placePhrase(phrase: string, followsName: boolean, reading: ContactReading): void {
  const { profile, items, unplaced } = reading;
  const hasChannel = EMAIL.test(phrase) || findPhone(phrase) !== null;
  if (!hasChannel && wordsOf(phrase).length > MAX_HEADLINE_WORDS && phrase.split(SEPARATOR).length < 3) {
    profile.summary = `${profile.summary}\n${phrase}`.trim();
    return;
  }
  const labelled = readLabelledItems(phrase);
  if (labelled.length > 0) return void items.push(...labelled);
  const rest = takeChannels(phrase, reading);
  const parts = rest
    .split(SEPARATOR)
    .map(trimMarks)
    .filter((part) => hasContent(part.replace(CHANNEL_LABELS, '').replace(DOCUMENT_TITLE, '')));
  const others = parts.filter((part) => {
    const completesStreet = STREET.test(profile.location) && /^(?:dk-)?\d{4} /i.test(part);
    const isTown = hasChannel && couldBeTown(part) && /^\p{Lu}/u.test(part) && !parts.some(isAddress);
    if ((profile.location && !completesStreet) || !(isAddress(part) || isTown)) return true;
    profile.location = trimMarks(`${profile.location}, ${part.replace(PLACE_LABEL, '')}`);
    return false;
  });
  const text = rest === phrase && others.length === parts.length ? phrase : others.join(' | ');
  if (others.length === 0) return;
  const isHeadline =
    HEADLINE_LABEL.test(text) ||
    (!/[:@]|\d{4}/.test(text) &&
      (TITLE.test(text) || (followsName && rest === phrase && wordsOf(text).length > 1)));
  if (isHeadline && !profile.headline) profile.headline = text.replace(HEADLINE_LABEL, '');
  else unplaced.push(text);
}

/** Reads what stands above the first heading or under "Contact". `elsewhere` is searched for an address that is not there. */
export function readContact(lines: readonly Line[], elsewhere: readonly Line[]): ContactReading {
  const emailLine = [...lines, ...elsewhere].map(textOf).find((text) => EMAIL.test(text)) ?? '';
  const email = EMAIL.exec(emailLine)?.[0] ?? '';
  const { name, remains } = findName(lines, email);
  const fullName =
    name ||
    findName(
      elsewhere.filter((line) => isTitleSize(line, elsewhere)),
      email,
    ).name;
  const reading: ContactReading = {
    profile: { fullName, email, phone: '', location: '', headline: '', summary: '' },
    items: [],
    unplaced: [],
  };
  const nameAt = lines.findLastIndex(({ cells }) => cells.some((cell) => remains.has(cell)));
  for (const [index, { cells }] of lines.entries()) {
    const texts = cells.map((cell) => remains.get(cell) ?? cell.text).filter(hasContent);
    const followsName = nameAt >= 0 && (index === nameAt || index === nameAt + 1);
    for (const phrase of phrasesOf(texts)) placePhrase(phrase, followsName, reading);
  }
  reading.profile.phone ||= findPhone(emailLine) ?? '';
  return reading;
}

function isTitleSize(line: Line, lines: readonly Line[]): boolean {
  const sizeOf = (other?: Line): number => other?.cells[0]?.size ?? 0;
  return sizeOf(line) > 1.5 * sizeOf(lines[Math.floor(lines.length / 2)]);
}
