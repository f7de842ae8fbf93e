import { compact } from 'es-toolkit';
import type { ItemFields, ProfileFields } from '../../../types/profile';
import { EMAIL, findPhone, findWebAddress, linkItem } from './addresses';
import { readLabelledItems } from './items';
import { textOf, type Line } from './line';
import { DOCUMENT_TITLE, findName, NAME_LABEL } from './name';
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
  `^(?:${alternatives('address location city adresse bopæl by(?=:) post(?:nr\\.?|nummer)(?:(?:_og_|_?[/&]_?)by)?')})(?::| ) ?`,
  'iu',
);
const HEADLINE_LABEL =
  /^(?:title|titel|stilling|desired employment[^:]*|occupational field|job applied for): /i;
const STREET =
  /^\p{L}[\p{L}. ]{0,40}(?:vej|gade|all[eé]|boulevard|plads|vænge|park|stræde|torv|bakke|toft|have|vang|sti|høj|mark)(?:e?[nt])? \d{1,3}(?!\d)|^\d+ [\p{L} ]{2,40} (?:street|st|road|rd|avenue|ave|lane|drive)\b/iu;
const OTHER_LABEL =
  /^(?:født|fødselsdato|alder|civilstand|born|age|date of birth|nationality|nationalitet|sprog|kørekort)$/i;
const POSTCODE = /^(?:dk-)?\d{4} /i;
const SEPARATOR = / ?[|•·] ?| [—–/-] /;
const MAX_HEADLINE_WORDS = 14;
const FIRST_PERSON_SENTENCE = /^(?:jeg|i am|i have) .{20,}[.!]$/i;

/** A table sets a label and its value in two cells. */
function phrasesOf(texts: string[]): string[] {
  const [label = '', value] = texts;
  const isLabel = label.endsWith(':') || PLACE_LABEL.test(`${label}:`) || OTHER_LABEL.test(label);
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

/** Takes the address out of a line's parts, and gives back the rest. Beside a phone number, a bare name is a town. */
function takeLocation(parts: string[], hasChannel: boolean, { profile }: ContactReading): string[] {
  const mayBeBare = hasChannel && !parts.some(isAddress);
  const rest: string[] = [];
  for (const part of parts) {
    const fits = profile.location
      ? STREET.test(profile.location) && POSTCODE.test(part.replace(PLACE_LABEL, ''))
      : isAddress(part) || (mayBeBare && couldBeTown(part) && /^\p{Lu}\p{L}/u.test(part));
    if (fits) profile.location = trimMarks(`${profile.location}, ${part.replace(PLACE_LABEL, '')}`);
    else rest.push(part);
  }
  return rest;
}

function saysMoreThanLabels(text: string): boolean {
  return hasContent(text.replace(NAME_LABEL, '').replace(CHANNEL_LABELS, '').replace(DOCUMENT_TITLE, ''));
}

function placeParts(phrase: string, followsName: boolean, reading: ContactReading): void {
  const rest = takeChannels(phrase, reading);
  const parts = rest.split(SEPARATOR).map(trimMarks).filter(saysMoreThanLabels);
  const others = takeLocation(parts, isContactLine(phrase), reading);
  if (others.length === 0) return;
  const isUntouched = rest === phrase && others.length === parts.length;
  const text = isUntouched ? phrase : others.join(' | ');
  const describes = TITLE.test(text) || (followsName && isUntouched && !/^\p{Ll}\S*$/u.test(text));
  const isHeadline = HEADLINE_LABEL.test(text) || (describes && !/[:@]|\d{3}/.test(text));
  if (isHeadline && !reading.profile.headline) reading.profile.headline = text.replace(HEADLINE_LABEL, '');
  else reading.unplaced.push(text);
}

function isContactLine(text: string): boolean {
  return EMAIL.test(text) || findPhone(text) !== null;
}

function placePhrase(phrase: string, followsName: boolean, reading: ContactReading): void {
  const isLong = wordsOf(phrase).length > MAX_HEADLINE_WORDS && phrase.split(SEPARATOR).length < 3;
  const isProse = isLong || FIRST_PERSON_SENTENCE.test(phrase);
  const labelled = readLabelledItems(phrase);
  if (labelled.length > 0) reading.items.push(...labelled);
  else if (isProse && !isContactLine(phrase)) reading.profile.summary += `\n${phrase}`;
  else placeParts(phrase, followsName, reading);
}

/** Reads what stands above the first heading or under "Contact". `elsewhere` is searched for an address that is not there. */
export function readContact(lines: readonly Line[], elsewhere: readonly Line[]): ContactReading {
  const emailLine = [...lines, ...elsewhere].map(textOf).find((text) => EMAIL.test(text)) ?? '';
  const email = EMAIL.exec(emailLine)?.[0] ?? '';
  const { name, remains } = findName(lines, email);
  const reading: ContactReading = {
    profile: { fullName: name, email, phone: '', location: '', headline: '', summary: '' },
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
