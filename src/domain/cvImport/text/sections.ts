import { groupBy, maxBy, uniq } from 'es-toolkit';
import { headingKind, subjectOf, type SectionKind } from './headings';
import { cellOf, type Cell, type Line } from './line';
import { isCapitals, wordsOf } from './words';

export interface Section {
  kind: SectionKind;
  heading: string;
  lines: Line[];
}

interface Candidate {
  line: Line;
  cell: Cell;
  look: string;
  kind: SectionKind | null;
}

const MAX_HEADING_WORDS = 6;
const HISTORY: (SectionKind | null)[] = ['experience', 'education'];
const DOCUMENT_TITLE = /^r[eé]sum[eé]$/i;

function candidateOf(line: Line): Candidate[] {
  const [cell] = line.cells;
  if (!cell || wordsOf(cell.text).filter((word) => word.length > 2).length > MAX_HEADING_WORDS) return [];
  const look = [cell.style, isCapitals(cell.text), cell.bullet, cell.text.endsWith(':')].join(' ');
  return [{ line, cell, look, kind: headingKind(cell.text) }];
}

/** Plain text has only capitals and colons to mark a heading. A short word in capitals is an abbreviation. */
function isTypedAsHeading(text: string): boolean {
  return text.endsWith(':') || (isCapitals(text) && text.length > 5);
}

function kindsIn(group: Candidate[]): SectionKind[] {
  return uniq(group.flatMap(({ kind }) => kind ?? []));
}

/** Whether a look belongs to headings alone, and not also to job titles or labels. */
function isReserved(group: Candidate[], lines: readonly Line[]): boolean {
  const known = group.filter(({ kind }) => kind).length;
  const size = group[0]?.cell.size ?? 0;
  const smaller = lines.filter(({ cells }) => (cells[0]?.size ?? 0) < size).length;
  const isLargest = smaller >= (lines.length - group.length) * 0.9;
  return known >= 2 && known >= group.length * (isLargest ? 0.4 : 0.7);
}

/**
 * A heading is known by its words and by its look. A known word in a lesser look is a label inside a
 * section, such as "Projects" under a job. Unknown words in the headings' own look still end a section.
 */
function findHeadings(lines: readonly Line[]): Map<Line, SectionKind> {
  const candidates = lines.flatMap(candidateOf);
  const byLook = groupBy(candidates, ({ look }) => look);
  const main = maxBy(Object.values(byLook), (group) => {
    const kinds = kindsIn(group);
    return kinds.length + 2 * kinds.filter((kind) => HISTORY.includes(kind)).length;
  });
  const model = main?.find(({ kind }) => kind);
  const headings = new Map<Line, SectionKind>();
  if (!main || !model) return headings;
  const reserved = isReserved(main, lines);
  const standsAlone = main.every(({ kind, line }) => !kind || line.cells.length === 1);
  const mainKinds = kindsIn(main);
  const otherLooks = Object.keys(byLook).filter((look) => kindsIn(byLook[look] ?? []).length >= 2);
  const byLine = new Map(candidates.map((candidate) => [candidate.line, candidate]));
  let current: SectionKind = 'top';
  let currentLook = '';
  let isEmpty = false;

  const kindOf = ({ line, cell, look, kind }: Candidate): SectionKind | null => {
    const alone = line.cells.length === 1;
    if (look === model.look && kind) return kind;
    if (look === model.look) {
      const ending = headingKind(wordsOf(cell.text).at(-1) ?? '');
      const endsAsHeading = ending !== null && ending !== current && isCapitals(cell.text);
      const fits =
        (reserved || endsAsHeading) && !isEmpty && (alone || !standsAlone) && !/\d\d|@/.test(cell.text);
      if (!fits || (cell.style === '' && !isTypedAsHeading(cell.text))) return null;
      return subjectOf(cell.text) ?? (headings.size > 0 ? 'other' : null);
    }
    if (!kind || cell.bullet) return null;
    if (look === currentLook || (current === 'top' && (alone || kind === 'contact'))) return kind;
    if (HISTORY.includes(kind)) return alone && !mainKinds.includes(kind) ? kind : null;
    const isPeer = cell.size >= model.cell.size && (isCapitals(cell.text) || !isCapitals(model.cell.text));
    if (HISTORY.includes(current))
      return alone && isPeer && line.gap >= 0.5 && !cell.text.endsWith(':') ? kind : null;
    return alone && (isPeer || line.gap >= 0.5 || current === 'other' || otherLooks.includes(look))
      ? kind
      : null;
  };

  for (const line of lines) {
    if (line.opensBlock) current = 'top';
    const candidate = byLine.get(line);
    const isTitle = line === lines[0] && DOCUMENT_TITLE.test(candidate?.cell.text ?? '');
    const kind: SectionKind | null = candidate && !isTitle ? kindOf(candidate) : null;
    isEmpty = kind !== null;
    if (!candidate || !kind) continue;
    headings.set(line, kind);
    [current, currentLook] = [kind, candidate.look];
  }
  return headings;
}

const RUN_IN_HEADING = /^([^:]{2,40}): (.+)$/;
const RUN_IN_AFTER_HISTORY: SectionKind[] = ['language', 'interest', 'references', 'experience', 'education'];

/** A heading with its content on the same line, as in "Sprog: dansk og engelsk". */
function runInSection(line: Line, current: SectionKind): Section | null {
  const [cell, ...rest] = line.cells;
  const [, heading = '', content = ''] = RUN_IN_HEADING.exec(cell?.text ?? '') ?? [];
  const kind = headingKind(heading);
  if (!cell || cell.bullet || !kind || kind === current) return null;
  const opens = HISTORY.includes(current)
    ? line.gap >= 1 && (RUN_IN_AFTER_HISTORY.includes(kind) || (current === 'education' && kind !== 'other'))
    : HISTORY.includes(kind) ||
      (kind === 'references' && current !== 'link') ||
      (kind === 'summary' && current === 'top');
  return opens ? { kind, heading, lines: [{ ...line, cells: [cellOf([content]), ...rest] }] } : null;
}

export function splitSections(lines: readonly Line[]): Section[] {
  const headings = findHeadings(lines);
  const sections: Section[] = [];
  for (const line of lines) {
    const kind = headings.get(line);
    const current = line.opensBlock ? undefined : sections.at(-1);
    const [first, ...beside] = line.cells;
    const runIn = runInSection(line, current?.kind ?? 'top');
    if (kind) {
      const content = beside.length > 0 ? [{ ...line, cells: beside }] : [];
      sections.push({ kind, heading: first?.text ?? '', lines: content });
    } else if (runIn) sections.push(runIn);
    else if (current) current.lines.push(line);
    else sections.push({ kind: 'top', heading: '', lines: [line] });
  }
  return sections;
}
