import { clamp, sumBy } from 'es-toolkit';
import { breakLines, widthOf } from './breakLines';
import type { Design } from './designs/design';
import { DESIGNS } from './designs/designs';
import type { Outline, Paragraph, Phrase } from './outline';
import { A4, type Block, type Box, type TextStyle } from './page';
import { paginate, type Galley } from './paginate';

/** Factors on a design's type size, line spacing, and space between paragraphs. */
export interface Setting {
  size: number;
  leading: number;
  space: number;
}

export const AS_DESIGNED: Setting = { size: 1, leading: 1, space: 1 };

export interface Flow {
  setting: Setting;
  /** The part of each page that is inside the margins. */
  frame: Box;
  header: Box | null;
  pages: Block[][];
}

const SMALLEST_NAME = 0.6;
const PHOTO_GAP = 18;
const POINTS_PER_PIXEL = 0.75;

/** Browsers put each line on a whole pixel, so any other spacing would come out uneven. */
function onPixel(points: number): number {
  return Math.round(points / POINTS_PER_PIXEL) * POINTS_PER_PIXEL;
}

export function adjusted(style: TextStyle, { size, leading, space }: Setting): TextStyle {
  return {
    ...style,
    size: style.size * size,
    leading: onPixel(style.leading * leading),
    before: onPixel(style.before * space),
  };
}

/** A long name is set smaller to stay on one line, which is where recruiting systems look for it. */
function nameStyle(phrases: Phrase[], { styles, inks }: Design, measure: number): TextStyle {
  const natural = widthOf(breakLines(phrases, styles.name, inks, Infinity).flat());
  const size = clamp(Math.floor((measure / natural) * 100) / 100, SMALLEST_NAME, 1);
  return adjusted(styles.name, { ...AS_DESIGNED, size, leading: size });
}

function galleysOf(
  paragraphs: Paragraph[],
  column: Pick<Galley, 'x' | 'width' | 'centred'>,
  design: Design,
  setting: Setting,
): Galley[] {
  return paragraphs.map(({ role, phrases, continues, keepWithNext = false }, index) => {
    const { indent = 0 } = design.styles[role];
    const width = column.width - indent;
    const style =
      role === 'name' ? nameStyle(phrases, design, width) : adjusted(design.styles[role], setting);
    const space =
      paragraphs[index - 1]?.role === 'heading' ? onPixel(design.afterHeading * setting.space) : style.before;
    const before = continues ? 0 : space;
    const lines = breakLines(phrases, style, design.inks, width);
    return { role, style, x: column.x + indent, width, centred: column.centred, before, keepWithNext, lines };
  });
}

interface Letterhead {
  galleys: Galley[];
  height: number;
  /** Space above and under the text, where a photo beside it is taller. */
  padding: number;
}

/** The same in every setting, so that a CV and its letter match. */
function letterheadOf({ header, photo }: Outline, frame: Box, design: Design): Letterhead {
  const column = photo
    ? { ...frame, width: frame.width - design.photo.width - PHOTO_GAP, centred: false }
    : { ...frame, centred: design.header.centred };
  const galleys = galleysOf(header, column, design, AS_DESIGNED);
  const textHeight =
    sumBy(galleys, ({ before, lines, style }) => before + lines.length * style.leading) -
    (galleys[0]?.before ?? 0);
  const height = Math.max(textHeight, photo ? design.photo.height : 0);
  return { galleys, height, padding: onPixel((height - textHeight) / 2) };
}

/** Lays a document out in one setting. */
export function flow(outline: Outline, setting: Setting): Flow {
  const design = DESIGNS[outline.theme];
  const { margins } = design;
  const [top, bottom, side] = [margins.top, A4.height - margins.bottom, margins.side[outline.type]];
  const frame = { x: side, y: top, width: A4.width - 2 * side, height: bottom - top };
  const { galleys, height, padding } = letterheadOf(outline, frame, design);
  const gap = height > 0 ? padding + onPixel(design.header.after) : 0;

  const body = galleysOf(outline.body, { ...frame, centred: false }, design, setting);
  const [first] = body;
  if (first) first.before = first.role === 'heading' ? gap : gap + first.before;

  // A page's first paragraph loses its space above, which would put it beside a photo that stands alone.
  const start = top + padding + (galleys.length === 0 ? gap : 0);
  return {
    setting,
    frame,
    header: height > 0 ? { ...frame, height: Math.min(height, frame.height) } : null,
    pages: paginate([...galleys, ...body], { start, top, bottom }),
  };
}
