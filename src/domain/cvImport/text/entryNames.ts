import { maxBy, sumBy } from 'es-toolkit';
import type { Segment } from './entryRows';
import { isKnownPlace, placeLikelihood } from './places';
import { DEGREE, EMPLOYMENT_TYPE, LEGAL_FORM, ORGANISATION, SCHOOL, TITLE } from './vocabulary';
import { wordsOf } from './words';

type Field = NonNullable<Segment['labelled']>;

/** The words that mark an entry's title and its organisation. */
export interface Lexicon {
  title: RegExp;
  organisation: RegExp;
  /** What a heading's only name is, where its words do not tell. */
  loneName: Field;
}

export const JOB_WORDS: Lexicon = { title: TITLE, organisation: ORGANISATION, loneName: 'title' };
export const EDUCATION_WORDS: Lexicon = { title: DEGREE, organisation: SCHOOL, loneName: 'organisation' };

/** One way to read a heading. */
export interface Naming {
  title: string;
  organisation: string;
  used: Segment[];
  /** 1 where the title stands first, -1 where the organisation does, 0 where there is only one. */
  order: number;
  score: number;
}

const MAX_SEGMENTS = 6;
const EMPLOYED_AS = /^(?:ansat|arbejde[rt]|arbejdede|worked|working|employed) (?:som|as) (?:an? )?/i;
const OWNERS_NAME = /^(?: (?:\p{Lu}\S*|&))+$/u;
const AT = /^(?:at|hos|ved|@) /i;
/** Where one segment may hold both names, and how much each joint speaks for cutting there. */
const JOINTS = [
  { pattern: / (?:at|hos|@) /gi, weight: 1, titleFirst: true },
  { pattern: / (?:ved|på|fra|from) /gi, weight: -1.2, titleFirst: true },
  { pattern: / (?:i|for|with) /gi, weight: -2.4, titleFirst: true },
  { pattern: /[,:] /g, weight: -0.9, titleFirst: false },
  { pattern: /\. (?![a-zæøå])| \/ | \((?=[^()]+\)$)/g, weight: -1.6, titleFirst: false },
  { pattern: / (?=\p{Lu})/gu, weight: -3.2, titleFirst: true },
];

/** What speaks against a text being a name at all, and how much. */
const DOUBTS: [RegExp, number][] = [
  [/\bgpa\b|https?:|www\.|\S@|^\P{L}*$/iu, 4],
  [LEGAL_FORM, 4],
  [/: /, 2.5],
  [/(?: \p{Ll}+){5}/u, 1],
  [/^\d|\d\d/, 0.8],
];
const PLACE_DOUBT = { yes: 5, maybe: 0.7, no: 0 };

function doubt(text: string): number {
  const lowerCaseWords = wordsOf(text).filter((word) => /^\p{Ll}{4}/u.test(word)).length;
  const marks = sumBy(DOUBTS, ([pattern, weight]) => (pattern.test(text) ? weight : 0));
  return (
    PLACE_DOUBT[placeLikelihood(text)] +
    marks +
    (/\p{Lu}/u.test(text) ? Math.min(lowerCaseWords * 0.3, 1.5) : 0)
  );
}

function titleScore(text: string, lexicon: Lexicon): number {
  const [first = '', ...rest] = text.split(/, |(?<=[ ,]\p{L}{5,20}|^\p{L}{5,20})\. /u);
  const known = lexicon.title.test(first) ? 3 : lexicon.title.test(text) ? 1.5 : 0;
  const foreign = lexicon.organisation.test(text) || AT.test(text) ? 2 : 0;
  return known - foreign - rest.length * 0.3 - doubt(text);
}

function organisationScore(text: string, lexicon: Lexicon): number {
  const [first = ''] = text.split(', ');
  const known =
    AT.test(text) || lexicon.organisation.test(first) ? 2.5 : lexicon.organisation.test(text) ? 2 : 0;
  const title = lexicon.title.exec(first);
  // A small firm often goes by its owner's trade and name: "Murermester Ole Holm".
  const isFirm =
    title?.index === 0 &&
    OWNERS_NAME.test(first.slice(title[0].length)) &&
    !lexicon.title.test(first.slice(title[0].length));
  return known - (title ? (isFirm ? 0.7 : 2) : 0) - doubt(text);
}

function* cuts(segment: Segment, lexicon: Lexicon): Generator<Naming> {
  const { text } = segment;
  for (const { pattern, weight, titleFirst } of JOINTS) {
    for (const joint of [...text.matchAll(pattern)].slice(0, MAX_SEGMENTS)) {
      const left = text.slice(0, joint.index);
      const right = text.slice(joint.index + joint[0].length, joint[0].includes('(') ? -1 : undefined);
      if (/\([^)]*$/.test(left) || (isKnownPlace(right) && !lexicon.title.test(right))) continue;
      if (joint[0] === ' ' && !lexicon.title.test(wordsOf(left).at(-1) ?? '')) continue;
      yield { title: left, organisation: right, used: [segment], order: 1, score: weight };
      if (!titleFirst) yield { title: right, organisation: left, used: [segment], order: -1, score: weight };
    }
  }
}

function* readings(segments: Segment[], lexicon: Lexicon): Generator<Naming> {
  const bonus = ({ labelled }: Segment, field: Field): number =>
    labelled ? (labelled === field ? 6 : -6) : 0;
  const alone = (segment: Segment, field: Field): number =>
    bonus(segment, field) - (field === lexicon.loneName ? 1.7 : 1.8);
  for (const [index, one] of segments.entries()) {
    yield { title: one.text, organisation: '', used: [one], order: 0, score: alone(one, 'title') };
    yield {
      title: '',
      organisation: one.text,
      used: [one],
      order: 0,
      score: alone(one, 'organisation'),
    };
    yield* cuts(one, lexicon);
    for (const [otherIndex, other] of segments.entries()) {
      if (other === one) continue;
      const score = bonus(one, 'title') + bonus(other, 'organisation');
      yield {
        title: one.text,
        organisation: other.text,
        used: [one, other],
        order: Math.sign(otherIndex - index),
        score,
      };
    }
  }
}

/**
 * Picks the title and the organisation out of a heading. Earlier segments are likelier than later ones, and
 * `usualOrder`, from the section's other entries, settles a heading whose words give no hint.
 */
export function nameEntry(all: Segment[], lexicon: Lexicon, usualOrder: number): Naming {
  const mayName = ({ text, trailing }: Segment, index: number): boolean =>
    placeLikelihood(text) !== 'yes' && !((trailing || index > 1) && EMPLOYMENT_TYPE.test(text));
  const segments = all.filter(mayName).slice(0, MAX_SEGMENTS);
  const lateness = (segment: Segment): number =>
    segments.indexOf(segment) * 0.3 + (segment.trailing ? 0.35 : 0);
  const scored = [...readings(segments, lexicon)].map((naming) => ({
    ...naming,
    title: naming.title.replace(EMPLOYED_AS, ''),
    organisation: naming.organisation.replace(AT, ''),
    score:
      naming.score +
      (naming.title ? titleScore(naming.title, lexicon) : 0) +
      (naming.organisation ? organisationScore(naming.organisation, lexicon) : 0) -
      (naming.order * usualOrder < 0 ? 1 : 0) -
      (naming.used.some((segment) => segment === segments[0]) ? 0 : 1.2) -
      naming.used.reduce((sum, segment) => sum + lateness(segment), 0),
  }));
  return maxBy(scored, ({ score }) => score) ?? { title: '', organisation: '', used: [], order: 0, score: 0 };
}
