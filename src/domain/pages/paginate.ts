import { sumBy } from 'es-toolkit';
import type { Role } from './outline';
import type { Block, Run } from './page';

/** A paragraph that is broken into lines and has no place on a page yet. */
export interface Galley extends Omit<Block, 'y' | 'height'> {
  before: number;
  keepWithNext: boolean;
}

interface Row {
  galley: Galley;
  runs: Run[];
  before: number;
}

const RUNNING_TEXT: readonly Role[] = ['text', 'bullet', 'item', 'letter'];
/** A paragraph that is divided leaves at least this many lines on each page. */
const FEWEST_LINES = 2;

/** The lines, in groups that no page break should divide. */
function unbreakableGroups(galleys: Galley[]): Row[][] {
  const groups: Row[][] = [[]];
  for (const galley of galleys) {
    galley.lines.forEach((runs, index) => {
      groups.at(-1)?.push({ galley, runs, before: index === 0 ? galley.before : 0 });
      const [set, left] = [index + 1, galley.lines.length - index - 1];
      const divisible = RUNNING_TEXT.includes(galley.role) && Math.min(set, left) >= FEWEST_LINES;
      if (left === 0 ? !galley.keepWithNext : divisible) groups.push([]);
    });
  }
  return groups;
}

function heightOf(rows: Row[]): number {
  return sumBy(rows, (row) => row.before + row.galley.style.leading);
}

/** Places the paragraphs between `top` and `bottom` of as many pages as they need, from `start` on the first. */
export function paginate(
  galleys: Galley[],
  { start, top, bottom }: Record<'start' | 'top' | 'bottom', number>,
): Block[][] {
  const groups = unbreakableGroups(galleys).flatMap((group) =>
    heightOf(group) > bottom - top ? group.map((row) => [row]) : [group],
  );
  let blocks = new Map<Galley, Block>();
  const pages = [blocks];
  let y = start;
  for (const group of groups) {
    if (blocks.size > 0 && y + heightOf(group) > bottom) {
      blocks = new Map();
      pages.push(blocks);
      y = top;
    }
    for (const { galley, runs, before } of group) {
      if (blocks.size > 0) y += before;
      const { role, style, centred, x, width } = galley;
      const carriedOver = runs !== galley.lines[0];
      const block = blocks.get(galley) ?? {
        role,
        style,
        centred,
        carriedOver,
        x,
        y,
        width,
        height: 0,
        lines: [],
      };
      block.lines.push(runs);
      block.height += style.leading;
      blocks.set(galley, block);
      y += style.leading;
    }
  }
  return pages.map((page) => [...page.values()]);
}
