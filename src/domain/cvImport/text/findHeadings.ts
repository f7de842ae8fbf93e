import { groupBy, maxBy, uniq } from 'es-toolkit';
import { headingKind, isHistory, subjectOf, type SectionKind } from './headings';
import { textOf, type Cell, type Line } from './line';
import { isPeriod } from './periods';
import { ORGANISATION, TITLE } from './vocabulary';
import { isCapitals, wordsOf } from './words';

/** A line that is short enough to be a heading. */
interface Candidate {
  line: Line;
  cell: Cell;
  look: string;
  kind: SectionKind | null;
}

/** How the CV sets its headings. */
interface Convention {
  model: Candidate;
  kinds: SectionKind[];
  /** The look belongs to headings alone, and not also to job titles or labels. */
  isReserved: boolean;
  mayShareLine: boolean;
  /** Looks that several other headings share, as in a sidebar. */
  otherLooks: string[];
  hasExperienceHeading: boolean;
  /** Most headings have blank space above them. */
  isSpaced: boolean;
  /** Plain text in which only a blank line sets the headings apart. */
  requiresGap: boolean;
}

/** The section that a line would otherwise belong to. */
interface Current {
  kind: SectionKind;
  look: string;
  isEmpty: boolean;
}

const MAX_HEADING_WORDS = 6;
/** The blank space, in lines, that sets a heading apart from the text above. */
const HEADING_GAP = 0.5;
const RESUME_TITLE = /^r[eé]sum[eé]$/i;
/** These are never labels inside a job, as "Projects" and "Tools" can be. */
const ALWAYS_SECTIONS: SectionKind[] = ['language', 'interest', 'references'];
const LIST_SECTIONS: SectionKind[] = ['skill', 'certificate', 'interest'];
const WORK_STEM = /erfaring|ansættelse|\b(?:job|arbejde|karriere|experience|employment|work|career)/i;

function candidateOf(line: Line): Candidate | null {
  const [cell] = line.cells;
  if (!cell || wordsOf(cell.text).filter((word) => word.length > 2).length > MAX_HEADING_WORDS) return null;
  const look = [cell.style, isCapitals(cell.text), cell.bullet, cell.text.endsWith(':')].join(' ');
  return { line, cell, look, kind: headingKind(cell.text) };
}

function kindsIn(group: Candidate[]): SectionKind[] {
  return uniq(group.flatMap(({ kind }) => kind ?? []));
}

function conventionOf(candidates: Candidate[], lines: readonly Line[]): Convention | null {
  const groups = Object.values(groupBy(candidates, ({ look }) => look));
  const main =
    maxBy(groups, (group) => kindsIn(group).length + 2 * kindsIn(group).filter(isHistory).length) ?? [];
  const known = main.filter(({ kind }) => kind);
  const [model] = known;
  if (!model) return null;
  const smaller = lines.filter(({ cells }) => (cells[0]?.size ?? 0) < model.cell.size);
  const isLargest = smaller.length >= (lines.length - main.length) * 0.85;
  const isUnmarked = !model.cell.style && !isCapitals(model.cell.text) && !model.cell.text.endsWith(':');
  const isSpaced =
    known.filter(({ line }) => line.gap >= HEADING_GAP).length >= Math.max(3, known.length * 0.7);
  return {
    model,
    kinds: kindsIn(main),
    isReserved: known.length >= (isLargest ? main.length * 0.4 : Math.max(2, main.length * 0.7)),
    hasExperienceHeading: kindsIn(candidates).includes('experience'),
    isSpaced,
    requiresGap: isUnmarked && isSpaced,
    mayShareLine: known.some(({ line }) => line.cells.length > 1),
    otherLooks: groups.flatMap((group) => (kindsIn(group).length >= 2 ? (group[0]?.look ?? []) : [])),
  };
}

/** Unknown words in the headings' own look still end a section. */
function kindByLook({ line, cell }: Candidate, convention: Convention, current: Current): SectionKind | null {
  const { text, style } = cell;
  const beside = textOf({ ...line, cells: line.cells.slice(1) });
  if (current.isEmpty || /\d\d|@/.test(text) || (beside && (!convention.mayShareLine || isPeriod(beside))))
    return null;
  // Plain text has only capitals and colons to mark a heading, and a short word in capitals is an abbreviation.
  if (!style && !text.endsWith(':') && !(isCapitals(text) && text.length > 5)) return null;
  const ending = isCapitals(text) ? headingKind(wordsOf(text).at(-1) ?? '') : null;
  if (!convention.isReserved && (!ending || ending === current.kind)) return null;
  // An employer's name may be set like a heading, but follows the line above without a gap.
  const isPartOfEntry = isHistory(current.kind) && convention.isSpaced && line.gap < HEADING_GAP;
  return subjectOf(text) ?? (current.look && !isPartOfEntry ? 'other' : null);
}

/** A heading's word in another look than the headings' is often just a label inside a section. */
function opensSection(
  { line, cell, look }: Candidate,
  kind: SectionKind,
  convention: Convention,
  current: Current,
): boolean {
  if (cell.bullet) return false;
  if (look === current.look || (current.kind === 'top' && kind === 'contact')) return true;
  if (line.cells.length > 1) return false;
  if (current.kind === 'top' || current.kind === 'other' || ALWAYS_SECTIONS.includes(kind)) return true;
  const model = convention.model.cell;
  const isPeer = cell.size >= model.size && (isCapitals(cell.text) || !isCapitals(model.text));
  const isSetOff = line.gap >= HEADING_GAP;
  if (isHistory(kind)) return !convention.kinds.includes(kind) || (isPeer && kind !== current.kind);
  if (isHistory(current.kind)) return isPeer && isSetOff && !cell.text.endsWith(':');
  return isPeer || isSetOff || convention.otherLooks.includes(look);
}

/** Where no known heading announces the jobs, a few words about work that are spaced like a heading do. */
function isImprovisedExperienceHeading({ line, cell }: Candidate, convention: Convention): boolean {
  if (convention.hasExperienceHeading || line.gap < HEADING_GAP || cell.bullet || line.cells.length > 1)
    return false;
  const [firstSubject = ''] = cell.text.split(/ (?:og|and|&) /i);
  const namesEntry = TITLE.test(firstSubject) || ORGANISATION.test(cell.text);
  return WORK_STEM.test(cell.text) && !namesEntry && !/[\d@.]/.test(cell.text);
}

function kindOf(candidate: Candidate, convention: Convention, current: Current): SectionKind | null {
  const { kind, look, cell, line } = candidate;
  // "Volunteer" among the jobs is a job.
  if (kind === current.kind && !cell.style && TITLE.exec(cell.text)?.[0] === cell.text) return null;
  // "Training" in a list of skills is a skill.
  const isListItem = convention.requiresGap && line.gap < HEADING_GAP && LIST_SECTIONS.includes(current.kind);
  if (isListItem && kind && !isHistory(kind) && !ALWAYS_SECTIONS.includes(kind)) return null;
  if (!kind && !current.isEmpty && isImprovisedExperienceHeading(candidate, convention)) return 'experience';
  if (look === convention.model.look) return kind ?? kindByLook(candidate, convention, current);
  return kind && opensSection(candidate, kind, convention, current) ? kind : null;
}

/** For each line, the section that it is the heading of, if any. A heading is known by its words and its look. */
export function findHeadings(lines: readonly Line[]): (SectionKind | null)[] {
  const candidates = lines.map(candidateOf);
  const convention = conventionOf(
    candidates.filter((candidate) => candidate !== null),
    lines,
  );
  let current: Current = { kind: 'top', look: '', isEmpty: false };
  return candidates.map((candidate, index) => {
    if (lines[index]?.opensBlock) current = { ...current, kind: 'top' };
    const isTitle = index === 0 && RESUME_TITLE.test(candidate?.cell.text ?? '');
    const kind = candidate && convention && !isTitle ? kindOf(candidate, convention, current) : null;
    current =
      candidate && kind ? { kind, look: candidate.look, isEmpty: true } : { ...current, isEmpty: false };
    return kind;
  });
}
