import { median, partition } from 'es-toolkit';
import { EMAIL } from './addresses';
import { findHeadings } from './findHeadings';
import { headingKind, isHistory, type SectionKind } from './headings';
import { cellOf, textOf, type Line } from './line';
import { LANGUAGE_NAME } from './vocabulary';

export interface Section {
  kind: SectionKind;
  heading: string;
  lines: Line[];
}

const RUN_IN_HEADING = /^([^:]{2,40}): (.+)$/;
const RUN_IN_AFTER_HISTORY: SectionKind[] = ['language', 'interest', 'references', 'experience', 'education'];

/** A heading with its content on the same line, as in "Sprog: dansk og engelsk". */
function runInSection(line: Line, current: SectionKind): Section | null {
  const [cell, ...rest] = line.cells;
  const [, heading = '', content = ''] = RUN_IN_HEADING.exec(cell?.text ?? '') ?? [];
  const kind = headingKind(heading);
  if (!cell || cell.bullet || !kind || kind === current) return null;
  const opens = isHistory(current)
    ? line.gap >= 1 && (RUN_IN_AFTER_HISTORY.includes(kind) || (current === 'education' && kind !== 'other'))
    : isHistory(kind) ||
      (kind === 'references' && current !== 'link') ||
      (kind === 'summary' && current === 'top');
  return opens ? { kind, heading, lines: [{ ...line, cells: [cellOf([content]), ...rest] }] } : null;
}

/** The line in by far the largest type. It holds the name, and belongs to no section that is read before it. */
function titleLine(lines: readonly Line[]): Line | undefined {
  const sizes = lines.map(({ cells }) => cells[0]?.size ?? 0);
  const largest = sizes.reduce((most, size) => Math.max(most, size), 0);
  return largest > 1.5 * median(sizes) ? lines[sizes.indexOf(largest)] : undefined;
}

/** Some CVs give the name and contact details under "Profile" or a heading of their own making. */
function withContactSection(sections: Section[]): Section[] {
  const holder = sections.find(({ lines }) => lines.some((line) => EMAIL.test(textOf(line))));
  const isMisnamed = holder?.kind === 'summary' || (holder?.kind === 'other' && !headingKind(holder.heading));
  return sections.map((section) =>
    section === holder && isMisnamed ? { ...section, kind: 'contact' } : section,
  );
}

/** A heading such as "Sprog og IT" or "Kurser og uddannelse" holds more than its first subject. */
function resolveMixedHeading(section: Section): Section[] {
  const kinds = section.heading.split(/ (?:og|and) |[&/,]/i).map(headingKind);
  if (section.kind === 'certificate' && kinds.includes('education'))
    return [{ ...section, kind: 'education' }];
  const otherKind = kinds.find((kind) => kind === 'skill' || kind === 'certificate' || kind === 'interest');
  if (section.kind !== 'language' || !otherKind) return [section];
  const [languageLines, otherLines] = partition(section.lines, (line) => LANGUAGE_NAME.test(textOf(line)));
  return [
    { ...section, lines: languageLines },
    { ...section, kind: otherKind, lines: otherLines },
  ];
}

export function splitSections(lines: readonly Line[]): Section[] {
  const headings = findHeadings(lines);
  const sections: Section[] = [];
  const title = titleLine(lines);
  for (const [index, line] of lines.entries()) {
    const kind = headings[index];
    const current = line.opensBlock || line === title ? undefined : sections.at(-1);
    const [first, ...beside] = line.cells;
    const runIn = runInSection(line, current?.kind ?? 'top');
    if (kind) {
      const content = beside.length > 0 ? [{ ...line, cells: beside }] : [];
      sections.push({ kind, heading: first?.text ?? '', lines: content });
    } else if (runIn) sections.push(runIn);
    else if (current) current.lines.push(line);
    else sections.push({ kind: 'top', heading: '', lines: [line] });
  }
  return withContactSection(sections).flatMap(resolveMixedHeading);
}
