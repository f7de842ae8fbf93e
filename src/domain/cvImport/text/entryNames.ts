import { maxBy, upperFirst } from 'es-toolkit';
import type { Segment } from './entryRows';
import { AT, organisationScore, titleScore } from './nameScores';
import { isKnownPlace, placeLikelihood } from './places';
import { EMPLOYMENT_TYPE, type Field, type Lexicon } from './vocabulary';
import { wordsOf } from './words';

/** One way to read a heading. */
interface Naming {
  title: string;
  organisation: string;
  used: Segment[];
  /** 1 where the title stands first, -1 where the organisation does, 0 where there is only one. */
  order: number;
  score: number;
}

const MAX_SEGMENTS = 6;
const EMPLOYED_AS =
  /^(?:(?:ansat|arbejde[rt]|arbejdede|worked|working|employed) (?:som|as)(?: an?)?|(?:uddannet|udlært) som) /i;
/** Where one segment may hold both names, and how much each joint speaks for cutting there. */
const JOINTS = [
  { pattern: / (?:at|hos|@) /gi, weight: 1, titleFirst: true },
  { pattern: / (?:(?:ved|på|fra|from) |v\/ ?)/gi, weight: -1.2, titleFirst: true },
  { pattern: / (?:i|for|with) /gi, weight: -2.4, titleFirst: true },
  { pattern: /[,:] /g, weight: -0.9, titleFirst: false },
  { pattern: / \/ /g, weight: -1.3, titleFirst: false },
  { pattern: /\. (?![a-zæøå])| \((?=[^()]+\)$)/g, weight: -1.6, titleFirst: false },
  { pattern: / (?=\p{Lu})/gu, weight: -3.2, titleFirst: true },
];

function* cuts(segment: Segment, lexicon: Lexicon): Generator<Naming> {
  const { text } = segment;
  for (const { pattern, weight, titleFirst } of JOINTS) {
    for (const joint of [...text.matchAll(pattern)].slice(0, MAX_SEGMENTS)) {
      const left = text.slice(0, joint.index);
      const right = text.slice(joint.index + joint[0].length, joint[0].includes('(') ? -1 : undefined);
      if (/\([^)]*$/.test(left) || (isKnownPlace(right) && !lexicon.title.test(right))) continue;
      // In "Grundforløb 2, smed" the small letter shows that the name goes on.
      if (
        joint[0] === ', ' &&
        /^\p{Lu}/u.test(left) &&
        /^\p{Ll}+$/u.test(right) &&
        !lexicon.title.test(right)
      )
        continue;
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
 * `usualOrder`, from the section's other entries, is the penalty for the other order: above 0 the title should stand first.
 */
export function nameEntry(all: Segment[], lexicon: Lexicon, usualOrder: number): Naming {
  const mayName = ({ text, trailing }: Segment, index: number): boolean =>
    placeLikelihood(text) !== 'yes' && !((trailing || index > 1) && EMPLOYMENT_TYPE.test(text));
  const segments = all.filter(mayName).slice(0, MAX_SEGMENTS);
  const lateness = (segment: Segment): number =>
    segments.indexOf(segment) * 0.3 + (segment.trailing ? 0.35 : 0);
  const scored = [...readings(segments, lexicon)].map((naming) => ({
    ...naming,
    title: EMPLOYED_AS.test(naming.title) ? upperFirst(naming.title.replace(EMPLOYED_AS, '')) : naming.title,
    organisation: naming.organisation.replace(AT, ''),
    score:
      naming.score +
      (naming.title ? titleScore(naming.title, lexicon) : 0) +
      (naming.organisation ? organisationScore(naming.organisation, lexicon) : 0) -
      Math.max(-naming.order * usualOrder, 0) -
      (naming.used.some((segment) => segment === segments[0]) ? 0 : 1.2) -
      naming.used.reduce((sum, segment) => sum + lateness(segment), 0),
  }));
  return maxBy(scored, ({ score }) => score) ?? { title: '', organisation: '', used: [], order: 0, score: 0 };
}
