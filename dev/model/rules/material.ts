import { orderBy } from 'es-toolkit';
import type { Setting } from '../../../functions/src/tailoring/brief';
import {
  splitParts,
  type Evidence,
  type TextsById,
} from '../../../functions/src/tailoring/material/evidence';
import { relevanceTo } from '../../../src/domain/matching/relevance';
import { REDACTED } from '../../../src/domain/privacy/redact';

export type Asked = Setting & Evidence & { wanted?: string[] };

export interface Piece {
  id: string;
  text: string;
}

export interface Job {
  id: string;
  role: string;
  employer: string;
  current: boolean;
  /** The best for this ad first. */
  facts: Piece[];
}

export function piecesOf(texts: TextsById = {}): Piece[] {
  return Object.entries(texts).map(([id, text]) => ({ id, text }));
}

export function statementsOf(texts?: TextsById): Piece[] {
  return piecesOf(texts).filter(({ id, text }) => !id.startsWith('h') && !text.includes(REDACTED));
}

export function cite(pieces: Pick<Piece, 'id'>[], text: string): string {
  return `[${pieces.map(({ id }) => id).join(' ')}] ${text}`;
}

/** Those nearest to the ad first, and among equals, those with a figure. */
export function ranked(pieces: Piece[], { job, wanted = [], ad = {} }: Asked): Piece[] {
  const rawText = [...wanted, ...Object.values(ad)].join('\n');
  const relevance = relevanceTo({ title: job.title, rawText, requirements: wanted });
  return orderBy(
    pieces,
    [({ text }) => relevance(text), ({ text }) => Number(/\d/.test(text))],
    ['desc', 'desc'],
  );
}

export function jobsOf(asked: Asked): Job[] {
  return (asked.profile.experience ?? []).map((texts) => {
    const [heading] = piecesOf(texts);
    const [role = '', employer = '', period = ''] = splitParts(heading?.text ?? '');
    const current = /(nu|present)$/.test(period);
    return { id: heading?.id ?? '', role, employer, current, facts: ranked(statementsOf(texts), asked) };
  });
}

/** The jobs that a sentence can name. */
export function namedJobsOf(asked: Asked): Job[] {
  return jobsOf(asked).filter(
    ({ role, employer }) => role && employer && !(role + employer).includes(REDACTED),
  );
}
