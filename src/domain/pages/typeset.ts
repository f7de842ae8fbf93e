import { breakLines, widthOf } from './breakLines';
import { DESIGNS } from './designs/designs';
import { AS_DESIGNED, flow, type Flow, type Setting } from './flow';
import type { Outline } from './outline';
import type { Block, Box, Page } from './page';
import { WORDING } from './wording';

export const TIGHTEST: Setting = { size: 0.95, leading: 0.89, space: 0.7 };

/** Roomiest first. */
const SETTINGS: Setting[] = [
  { size: 1.05, leading: 1.08, space: 1.2 },
  AS_DESIGNED,
  { size: 1, leading: 0.95, space: 0.85 },
  { size: 0.97, leading: 0.93, space: 0.75 },
];

/** A short letter spreads out, so that it does not huddle at the top of its page. */
const SHORT_LETTER: Setting = { size: 1.05, leading: 1.12, space: 1.55 };

/** The roomiest setting that takes no more pages than the tightest, so a few lines never cost a page. */
export function bestFlow(outline: Outline): Flow {
  const tightest = flow(outline, TIGHTEST);
  for (const setting of outline.type === 'letter' ? [SHORT_LETTER, ...SETTINGS] : SETTINGS) {
    const candidate = flow(outline, setting);
    if (candidate.pages.length === tightest.pages.length) return candidate;
  }
  return tightest;
}

/** A page without the letterhead also says whose it is. */
function pageNumber({ theme, language, author }: Outline, frame: Box, page: number, pages: number): Block {
  const { styles, inks, header } = DESIGNS[theme];
  const style = styles.pageNumber;
  const number = [{ text: WORDING[language].pageNumber(page, pages) }];
  const phrases = page > 1 && author ? [[{ text: author }], number] : [number];
  const lines = breakLines(phrases, style, inks, frame.width).slice(-1);
  const y = frame.y + frame.height + style.before;
  const width = widthOf(lines.flat());
  const x = frame.x + (frame.width - width) / (header.centred ? 2 : 1);
  return { x, y, width, height: style.leading, role: 'pageNumber', style, centred: false, lines };
}

/**
 * Decides every line and page break. The phones' print engines would each decide differently, and that of iOS
 * cannot keep a heading with its text. This way the preview, the page count and the PDF always agree.
 */
export function typeset(outline: Outline): Page[] {
  const design = DESIGNS[outline.theme];
  const { frame, header, pages } = bestFlow(outline);
  const photoAt = { ...design.photo, x: frame.x + frame.width - design.photo.width, y: frame.y };
  return pages.map((blocks, index) => ({
    blocks: pages.length > 1 ? [...blocks, pageNumber(outline, frame, index + 1, pages.length)] : blocks,
    shapes: design.ornaments(blocks, index === 0 ? header : null),
    photo: index === 0 && outline.photo ? { ...photoAt, source: outline.photo } : null,
  }));
}
