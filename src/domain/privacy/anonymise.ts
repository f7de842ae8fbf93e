import { escapeRegExp } from 'es-toolkit';
import type { Contact } from '../../types/profile';
import { monthNumber } from '../dates/months';
import { redact, REDACTED } from './redact';

const WEB_ADDRESS =
  /\b(?:https?:\/\/|www\.|(?:[a-z\d-]{1,63}\.){1,3}(?:com|dk|org|io|me|dev)\/)\S*[^\s.,;:)]/gi;
const HANDLE = /(?<![\p{L}\d@])@\p{L}[\p{L}\d._]{1,29}[\p{L}\d](?![\p{L}\d/-])/gu;

const DANISH_STREET = String.raw`\p{Lu}[\p{L}.]{1,30}(?:vej|gade|allé|alle|stræde|vænget|parken| (?:Vej|Gade|Allé|Alle|Boulevard|Plads|Torv))`;
const FLOOR = String.raw`(?:,? (?:\d{1,2}|st)\.(?: ?(?:tv|th|mf|sal)\b)?)?`;
const POSTAL_TOWN = String.raw`\.?,? \d{4} \p{Lu}\p{L}{1,30}(?: [CKMJNSVØ][VØ]?)?`;
const HOUSE_NUMBER = String.raw`\d{1,3}(?: ?[A-Z])?`;
/** "Ringvej 3" is a road to build, and nobody's home. */
const NUMBERED_ROAD = '(?:Motor|Ring|Hoved)vej ';
const BRITISH_POSTCODE = String.raw`[A-Z]{1,2}\d[A-Z\d]? \d(?![GT]B|PL)[ABD-HJLNP-UW-Z]{2}`;
const ENGLISH_STREET = String.raw`(?:\p{Lu}\p{L}{1,30} ){1,3}(?:Street|Road|Avenue|Lane|Terrace|Crescent|Close|Grove|Gardens)(?! (?:shop|store|\p{Ll}{3,20}s)\b)`;
const STREET_ADDRESS = wholeWords(
  [
    `(?!${NUMBERED_ROAD})${DANISH_STREET} ${HOUSE_NUMBER}${FLOOR}(?:${POSTAL_TOWN})?`,
    // Any name is a street's where a postal town or a flat's door follows its number.
    String.raw`\p{Lu}\p{Ll}{3,30} ${HOUSE_NUMBER}${FLOOR}(?=\.?, (?!19|20[0-4][1-9]|20[1-4]0))${POSTAL_TOWN}`,
    String.raw`\p{Lu}\p{Ll}{3,30} ${HOUSE_NUMBER},? (?:\d{1,2}|st)\. ?(?:tv|th|mf)`,
    BRITISH_POSTCODE,
    String.raw`\d{1,3}[a-zA-Z]? ${ENGLISH_STREET}`,
  ],
  'gu',
);
const LIVES_IN = '(?:bor|bosat|bosiddende|live|lives|living|based) (?:i|på|in|at|on) ';
/** For a Jan or a May, "Jan 2022" is still a date. */
const NO_YEAR_FOLLOWS = String.raw`(?! (?:19|20)\d\d\b)`;
const LOCAL_NUMBER_DIGITS = 8;
const SHORTEST_NUMBER_DIGITS = 6;

function wholeWords(patterns: string[], flags: string): RegExp {
  const alternatives = patterns.join('|') || '(?!)';
  return new RegExp(String.raw`(?<![\p{L}\d])(?:${alternatives})(?![\p{L}\d])`, flags);
}

function wordsOf(text: string): string[] {
  return text.normalize('NFC').match(/[\p{L}\d]+/gu) ?? [];
}

function loosely(words: string[]): string {
  return words.join(String.raw`[\s,.'’_-]{0,3}`);
}

/** A bare town is also where employers and schools are, so it is hidden only where it is given as home. */
function placePatterns(location: string): string[] {
  return [location, ...location.split(',')].flatMap((place) => {
    const words = wordsOf(place);
    if (words.length === 0) return [];
    const isAddress = words.length > 1 && /[\d,]/.test(place);
    return [isAddress ? loosely(words) : `(?<=${LIVES_IN})${loosely(words)}`];
  });
}

function ownDetails({ fullName, email, phone, location }: Contact): RegExp {
  const names = wordsOf(fullName);
  const fullNames = names.length > 1 ? [names, [...names.slice(0, 1), ...names.slice(-1)]] : [];
  const digits = phone.match(/\d/g)?.slice(-LOCAL_NUMBER_DIGITS) ?? [];
  return wholeWords(
    [
      ...(email.trim() ? [escapeRegExp(email.trim())] : []),
      ...fullNames.map((name) => `${loosely(name)}s?`),
      ...(digits.length >= SHORTEST_NUMBER_DIGITS ? [String.raw`\d{0,6}${loosely(digits)}`] : []),
      ...placePatterns(location),
    ],
    'giu',
  );
}

/**
 * Hides who a text is about: their name, address, e-mail, phone, links and CPR number.
 * A lone part of the name stays if it is also a word in `publicNames`, as for a Hansen who works at Hansen VVS.
 */
export function anonymiser(contact: Contact, publicNames: string[]): (text: string) => string {
  const own = ownDetails(contact);
  const isPublic = new Set(publicNames.flatMap((name) => wordsOf(name.replace(own, ''))));
  const nameParts = wordsOf(contact.fullName)
    .filter((part) => part.length > 1)
    .map((part) => part.charAt(0).toUpperCase() + part.slice(1))
    .flatMap((part) => [part, part.charAt(0) + part.slice(1).toLowerCase()])
    .filter((part) => !isPublic.has(part));
  const loneName = wholeWords(
    nameParts.map((part) => `${part}s?${monthNumber(part) ? NO_YEAR_FOLLOWS : ''}`),
    'gu',
  );

  return (text) =>
    [WEB_ADDRESS, HANDLE, own, STREET_ADDRESS, loneName].reduce(
      (hidden, pattern) => hidden.replace(pattern, REDACTED),
      redact(text.normalize('NFC')),
    );
}
