import type { ItemFields, ItemKind } from '../../../types/profile';
import { findWebAddress, withScheme } from './addresses';
import type { Found } from './found';
import { addDetail, item } from './itemParts';
import { CLEAR_GAP, textOf, type Cell, type Line } from './line';
import { findPeriod, isPeriod } from './periods';
import { hasContent, trimMarks } from './words';

function titledItem(kind: ItemKind, line: Line, text: string): ItemFields {
  const period = findPeriod(text);
  const datedFirst = period && !period.before && period.after;
  const [title = '', ...rest] = (datedFirst ? period.after : text).split(' | ');
  const [opening = ''] = line.cells[0]?.runs ?? [];
  const [, label = title, ...details] =
    /^(.+?)(?: \(([^()]+)\)$|(?::| —) (.+)$|(?:,| [–-]) (\d{4})$)/.exec(title) ?? [];
  const found = title.startsWith(`${opening} `)
    ? item(kind, opening, title.slice(opening.length))
    : item(kind, label, details.join(''));
  for (const part of [...rest, datedFirst ? text.slice(0, text.indexOf(title)) : '']) addDetail(found, part);
  return found;
}

/** Certificates and projects: a title, and under it whatever is set differently or closer. */
export function readTitled(kind: ItemKind, lines: readonly Line[]): Found<ItemFields> {
  const lookOf = (cell?: Cell): string => `${cell?.style} ${cell?.bullet}`;
  const titleLook = lookOf(lines[0]?.cells[0]);
  const gaps = lines.slice(1).map(({ gap }) => gap);
  const wideGap = Math.min(...gaps) + CLEAR_GAP;
  const looksAlike = lines.every((line) => lookOf(line.cells[0]) === titleLook && !line.cells[0]?.bullet);
  const isSpaced = looksAlike && gaps.filter((gap) => gap > wideGap).length * 5 >= gaps.length;
  const values: ItemFields[] = [];
  for (const line of lines) {
    const address = findWebAddress(textOf(line));
    const text = trimMarks(textOf(line).replace(address ?? '', ''));
    const opens =
      lookOf(line.cells[0]) === titleLook &&
      hasContent(text) &&
      !isPeriod(text) &&
      (!isSpaced || line.gap > wideGap);
    const above = opens ? undefined : values.at(-1);
    const target = above ?? titledItem(kind, line, text || textOf(line));
    if (above) addDetail(above, address && above.url ? textOf(line) : text);
    else values.push(target);
    if (address) target.url ??= withScheme(address);
  }
  return { values, unplaced: [] };
}
