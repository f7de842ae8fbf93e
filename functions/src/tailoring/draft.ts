import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { tidy } from '../../../src/domain/text/sentences';
import type { Omission } from '../../../src/types/content';
import { joinParts } from './material/evidence';
import { ownParts, type Fact } from './material/facts';

/** Where a line is to stand, and what is asked of it there. */
export interface Place extends Pick<Omission, 'section' | 'entryId'> {
  /** A `label` is a translated role, degree or item. */
  form: 'headline' | 'sentence' | 'bullet' | 'label';
  citable: Fact[];
}

/** A line as the model wrote it. */
export interface Draft {
  place: Place;
  text: string;
  citedIds: string[];
  /** It says why this employer: it must name them and rest on the ad. */
  opens?: boolean;
}

/** A line after its checks. A `failed` one holds its first wording, which must not be shown. */
export interface Verdict extends Draft {
  outcome: 'copied' | 'written' | 'mended' | 'failed';
}

/** A refinement, since not every server takes `minItems` in a schema. */
export const someLines = z.array(z.string()).refine((lines) => lines.length > 0);

const CITATION = / ?\[ ?[afh]\d{1,5}(?:[ ,;]{1,3}[afh]\d{1,5}){0,40} ?\]/g;
const FACT_ID = /[afh]\d+/g;
const LEADING_MARK = /^(?:[-•*]|\[ ?\]) /;
const BOLD = /\*\*([^*]+)\*\*/g;

/** Reads "[h2 f5] Text". Ids inside the string cost the model half the tokens of an object for each line. */
export function readDraft(written: string, place: Place): Draft {
  const citations = written.match(CITATION)?.join(' ') ?? '';
  const text = tidy(written.replace(CITATION, '').replace(BOLD, '$1')).replace(LEADING_MARK, '');
  return { place, text, citedIds: uniq(citations.match(FACT_ID) ?? []) };
}

export function showDraft({ citedIds, text }: Draft): string {
  return citedIds.length > 0 ? `[${citedIds.join(' ')}] ${text}` : text;
}

/** The facts that a line cites and may cite. */
export function sourcesOf({ place, citedIds }: Draft): Fact[] {
  return place.citable.filter((fact) => citedIds.includes(fact.id));
}

function bare(text: string): string {
  return text.toLowerCase().replace(/\.$/, '');
}

/** The line is one of its sources in the profile, word for word. */
export function isVerbatim(draft: Draft): boolean {
  return sourcesOf(draft).some(
    (fact) =>
      fact.section !== 'ad' && [fact.text, joinParts(ownParts(fact))].map(bare).includes(bare(draft.text)),
  );
}

export function addressesEmployer({ section }: Place): boolean {
  return section === 'letter' || section === 'motivation';
}
