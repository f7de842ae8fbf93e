import type { CvContent, CvEntry, CvItem, ItemSection, Line, Traced } from '../../types/content';

/**
 * A change, addressed by id, so that it also fits a version that another device has edited meanwhile.
 * Parts that it leaves alone keep their identity.
 */
export type Edit<Content> = (content: Content) => Content;

export type EntrySection = 'experience' | 'education';

/** Where a run of lines stands. The headline is a run of at most one. */
export type LinePlace =
  | { section: 'headline' | 'summary' | 'motivation'; entryId?: undefined }
  | { section: EntrySection; entryId: string };

/** One of a CV's lists. Lines, entries and items are all moved, removed and added through it. */
export interface CvList<Part extends Traced> {
  read: (cv: CvContent) => Part[];
  write: (cv: CvContent, parts: Part[]) => CvContent;
}

export function itemList(section: ItemSection): CvList<CvItem> {
  return { read: (cv) => cv[section], write: (cv, items) => ({ ...cv, [section]: items }) };
}

export function entryList(section: EntrySection): CvList<CvEntry> {
  return { read: (cv) => cv[section], write: (cv, entries) => ({ ...cv, [section]: entries }) };
}

function entryLines(section: EntrySection, entryId: string): CvList<Line> {
  return {
    read: (cv) => cv[section].find(({ id }) => id === entryId)?.lines ?? [],
    write: (cv, lines) => ({
      ...cv,
      [section]: cv[section].map((entry) => (entry.id === entryId ? { ...entry, lines } : entry)),
    }),
  };
}

export function lineList({ section, entryId }: LinePlace): CvList<Line> {
  if (entryId !== undefined) return entryLines(section, entryId);
  if (section === 'headline') {
    return {
      read: (cv) => (cv.headline ? [cv.headline] : []),
      write: (cv, lines) => ({ ...cv, headline: lines.at(-1) ?? null }),
    };
  }
  return { read: (cv) => cv[section], write: (cv, lines) => ({ ...cv, [section]: lines }) };
}

/** Adds a part at `index`, or last. One that is already there stays as it is. */
export function addPart<Part extends Traced>(
  list: CvList<Part>,
  part: Part,
  index = Infinity,
): Edit<CvContent> {
  return (cv) => {
    const parts = list.read(cv);
    if (parts.some(({ id }) => id === part.id)) return cv;
    return list.write(cv, [...parts.slice(0, index), part, ...parts.slice(index)]);
  };
}

/** Changes a part. One that is new, or that another device has removed, is added, so that no typing is lost. */
export function changePart<Part extends Traced>(
  list: CvList<Part>,
  part: Part,
  change: Partial<Part>,
): Edit<CvContent> {
  return (cv) => {
    const parts = list.read(addPart(list, part)(cv));
    return list.write(
      cv,
      parts.map((other) => (other.id === part.id ? { ...other, ...change } : other)),
    );
  };
}

export function removePart<Part extends Traced>(list: CvList<Part>, id: string): Edit<CvContent> {
  return (cv) =>
    list.write(
      cv,
      list.read(cv).filter((part) => part.id !== id),
    );
}

export function movePart<Part extends Traced>(list: CvList<Part>, id: string, step: -1 | 1): Edit<CvContent> {
  return (cv) => {
    const parts = list.read(cv);
    const index = parts.findIndex((part) => part.id === id);
    const [moved, neighbour] = [parts[index], parts[index + step]];
    if (!moved || !neighbour) return cv;
    return list.write(
      cv,
      parts.map((part) => (part === moved ? neighbour : part === neighbour ? moved : part)),
    );
  };
}

/** Makes an edit to an entry's lines bring the entry back from `earlier`, should another device have removed it. */
export function withinEntry(
  { section, entryId }: LinePlace,
  earlier: CvContent,
  edit: Edit<CvContent>,
): Edit<CvContent> {
  if (entryId === undefined) return edit;
  const index = earlier[section].findIndex(({ id }) => id === entryId);
  const entry = earlier[section][index];
  return entry ? (cv) => edit(addPart(entryList(section), entry, index)(cv)) : edit;
}
