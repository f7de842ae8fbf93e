import type { DocumentType } from '../../types/choices';
import { outlineOf, type Manuscript } from './documentOutline';
import { flow } from './flow';
import { TIGHTEST } from './typeset';

/** The most that an employer expects. */
export const EXPECTED_PAGES: Record<DocumentType, number> = { cv: 2, letter: 1 };

export interface PageEstimate {
  pages: number;
  /** From 0 to 1: how much of what the last page can hold is on it. */
  fill: number;
}

export function estimatePages(manuscript: Manuscript): PageEstimate {
  const { frame, pages } = flow(outlineOf(manuscript), TIGHTEST);
  const last = pages.at(-1)?.at(-1);
  return { pages: pages.length, fill: last ? (last.y + last.height - frame.y) / frame.height : 0 };
}
