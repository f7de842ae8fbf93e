import { createContext, use } from 'react';
import type { EntrySection, LinePlace } from '../../../domain/editing/lists';
import type { Material } from '../../../domain/editing/profileParts';
import type { ApplyEdit } from '../../../hooks/useDraft';
import type { CvContent, CvEntry, CvItem, ItemSection, Line } from '../../../types/content';

export interface OpenLine {
  place: LinePlace;
  line: Line;
}

export interface OpenEntry {
  section: EntrySection;
  entry: CvEntry;
}

export interface OpenItem {
  section: ItemSection;
  item: CvItem;
}

/** What a sheet is open for, as it read when it was tapped. */
export type Opened = 'sender' | OpenLine | OpenEntry | OpenItem;

/** None of it changes while the user types, so only the block that is typed in renders again. */
interface CvEditing {
  material: Material;
  apply: ApplyEdit<CvContent>;
  open: (opened: Opened | null) => void;
}

export const CvEditingContext = createContext<CvEditing | null>(null);

export function useCvEditing(): CvEditing {
  const editing = use(CvEditingContext);
  if (!editing) throw new Error('A CV block needs a CvEditor around it');
  return editing;
}
