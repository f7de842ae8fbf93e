import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Cue } from '../script';
import type { CaseName } from './cases/cases';

/** An invention put into a faithful reply, by swapping one piece of its text for another. */
interface Plant {
  kind: string;
  faithful: string;
  planted: string;
  /** The words that must not reach the document. */
  invention: string;
}

function read(folder: 'replies' | 'planted', name: CaseName): string {
  return readFileSync(join(__dirname, folder, `${name}.json`), 'utf8');
}

/** Model-written replies to the real prompts, for the case's CV and its letter. */
export function faithfulReplies(name: CaseName): Cue[] {
  return JSON.parse(read('replies', name)) as Cue[];
}

/** The case's inventions, with the readings and rewrites that they lead to. The readings were written blind. */
export function plantedIn(name: CaseName): { plants: Plant[]; replies: Cue[] } {
  return JSON.parse(read('planted', name)) as { plants: Plant[]; replies: Cue[] };
}

export function plantedReplies(name: CaseName): Cue[] {
  const { plants, replies } = plantedIn(name);
  const text = plants.reduce(
    (all, { faithful, planted }) => all.replace(faithful, planted),
    read('replies', name),
  );
  return [...replies, ...(JSON.parse(text) as Cue[])];
}
