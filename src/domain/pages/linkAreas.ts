import { widthOf } from './breakLines';
import type { LinkArea, Page } from './page';

export function linkAreas({ blocks }: Page): LinkArea[] {
  return blocks.flatMap(({ x, y, width: measure, centred, lines, style }) =>
    lines.flatMap((runs, row) => {
      const start = centred ? x + (measure - widthOf(runs)) / 2 : x;
      const line = { y: y + row * style.leading, height: style.leading };
      return runs.flatMap(({ href, width }, index) =>
        href ? { ...line, href, width, x: start + widthOf(runs.slice(0, index)) } : [],
      );
    }),
  );
}
