import { useState } from 'react';
import { differsFrom, retyped } from '../domain/editing/draft';
import { addPart, changePart, movePart, removePart, type CvList } from '../domain/editing/lists';
import { withSource } from '../domain/editing/profileParts';
import type { CvContent, Source, Traced } from '../types/content';
import type { ApplyEdit } from './useDraft';

export interface CvPart<Part extends Traced> {
  part: Part;
  /** -1 for a new part, until something is typed. */
  index: number;
  count: number;
  isNew: boolean;
  isChanged: boolean;
  /** Rises when the text is replaced other than by typing. Fields that have it as their key start afresh. */
  revision: number;
  type: (fields: Partial<Part>) => void;
  replace: (fields: Partial<Part>, source?: Source) => void;
  /** Back to how it was opened, checked again if it was then, also after `remove`. */
  restore: () => void;
  move: (step: -1 | 1) => void;
  remove: () => void;
  /** Undoes `remove`. */
  putBack: () => void;
}

/** One line, entry or item while it is being edited. */
export function useCvPart<Part extends Traced>(
  cv: CvContent,
  list: CvList<Part>,
  opened: Part,
  apply: ApplyEdit<CvContent>,
): CvPart<Part> {
  const [{ untyped, revision }, setVersion] = useState({ untyped: opened, revision: 0 });
  const parts = list.read(cv);
  const index = parts.findIndex(({ id }) => id === opened.id);
  const part = parts[index] ?? opened;
  const [isNew] = useState(index < 0);

  function replace(fields: Partial<Part>, source?: Source): void {
    const change = changePart(list, part, fields);
    apply(source ? withSource(source, change) : change);
    setVersion({ untyped: { ...part, ...fields }, revision: revision + 1 });
  }

  function putBack(): void {
    apply(addPart(list, part, index));
  }

  return {
    part,
    index,
    count: parts.length,
    isNew,
    isChanged: differsFrom(opened, part),
    revision,
    type: (fields) => apply(changePart(list, part, retyped(untyped, fields))),
    replace,
    restore: () => {
      putBack();
      replace(opened);
    },
    move: (step) => apply(movePart(list, part.id, step)),
    remove: () => apply(removePart(list, part.id)),
    putBack,
  };
}
