import { escape, round, uniq } from 'es-toolkit';
import type { Design } from './designs/design';
import { DESIGNS } from './designs/designs';
import { WORD_SPACING_EMS, type Face } from './fonts';
import { BULLET, type Outline, type Role } from './outline';
import { A4, type Block, type Box, type Page, type Run, type Shape } from './page';

/** Gives a font file as base64. expo-print can only use fonts that are inside the HTML. */
export type FontLoader = (face: Face) => Promise<string>;

const TAGS: Partial<Record<Role, string>> = { name: 'h1', heading: 'h2', subject: 'h2', entry: 'h3' };
const NOTHING_FROM_OUTSIDE = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";
/** A printed page is this much shorter than the paper, so that a printer's rounding never adds a blank one. */
const PRINT_SLACK = 12;
const SCREEN_GAP = 15;
const PIXELS_PER_POINT = 4 / 3;

/** How large the HTML is on a screen, in CSS pixels. */
export function screenSize(pages: number): { width: number; height: number } {
  return {
    width: Math.ceil((A4.width + 2 * SCREEN_GAP) * PIXELS_PER_POINT),
    height: Math.ceil((pages * (A4.height + SCREEN_GAP) + SCREEN_GAP) * PIXELS_PER_POINT),
  };
}

const pt = (length: number): string => `${round(length, 2)}pt`;

// The fixed width also sets the scale on iOS, which otherwise prints everything a fifteenth too large.
const PAGE_CSS = `
@page{size:A4;margin:0}
*{margin:0;font-weight:400}
html{-webkit-text-size-adjust:none;text-size-adjust:none;text-rendering:geometricPrecision;font-variant-ligatures:none}
a{text-decoration:none}
.page{position:relative;overflow:hidden;width:${pt(A4.width)};height:${pt(A4.height - PRINT_SLACK)}}
.page+.page{page-break-before:always}
.page>*{position:absolute;white-space:pre;word-spacing:${WORD_SPACING_EMS}em}
.page>img{object-fit:cover}
.mark{display:inline-block}
@media screen{.page{height:${pt(A4.height)};margin:${pt(SCREEN_GAP)};background:#fff;box-shadow:0 1pt 5pt #0004}}`;

function place({ x, y, width, height }: Box): string {
  return `left:${pt(x)};top:${pt(y)};width:${pt(width)};height:${pt(height)}`;
}

function runHtml({ text, face, colour, href }: Run): string {
  const ink = `class="${face}" style="color:${colour}"`;
  return href
    ? `<a href="${escape(href)}" ${ink}>${escape(text)}</a>`
    : `<span ${ink}>${escape(text)}</span>`;
}

function blockHtml(block: Block, { bulletHang, inks }: Design): string {
  const { face, size, leading, tracking = 0 } = block.style;
  const tag = TAGS[block.role] ?? 'p';
  const type = `font-size:${pt(size)};line-height:${pt(leading)};letter-spacing:${tracking}em`;
  const style = `${place(block)};${type};text-align:${block.centred ? 'center' : 'left'}`;
  const hang = `width:${pt(bulletHang)};margin-left:${pt(-bulletHang)};color:${inks.link.colour}`;
  const mark =
    block.role === 'bullet' && !block.carriedOver
      ? `<span class="mark" style="${hang}">${BULLET} </span>`
      : '';
  const lines = block.lines.map((line) => line.map(runHtml).join('')).join('\n');
  return `<${tag} class="${face}" style="${style}">${mark}${lines}</${tag}>`;
}

/** Drawn as SVG, since printers leave CSS backgrounds out. */
function shapesHtml(shapes: Shape[]): string {
  const rects = shapes.map(
    ({ x, y, width, height, radius = 0, colour }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${colour}"/>`,
  );
  const area = { x: 0, y: 0, width: A4.width, height: A4.height - PRINT_SLACK };
  return `<svg aria-hidden="true" viewBox="0 0 ${area.width} ${area.height}" style="${place(area)}">${rects.join('')}</svg>`;
}

function pageHtml({ shapes, photo, blocks }: Page, { theme, author }: Outline): string {
  const image = photo
    ? `<img alt="${escape(author)}" src="${escape(photo.source)}" style="${place(photo)};border-radius:${pt(photo.radius)}">`
    : '';
  const text = blocks.map((block) => blockHtml(block, DESIGNS[theme])).join('\n');
  return `<div class="page">${shapesHtml(shapes)}${image}\n${text}</div>`;
}

async function fontCss(pages: Page[], loadFont: FontLoader): Promise<string> {
  const inks = pages.flatMap((page) => page.blocks).flatMap((block) => [block.style, ...block.lines.flat()]);
  const rules = uniq(inks.map((ink) => ink.face)).map(
    async (face) => `
@font-face{font-family:"${face}";src:url(data:font/ttf;base64,${await loadFont(face)})}
.${face}{font-family:"${face}",sans-serif}`,
  );
  return (await Promise.all(rules)).join('');
}

/** The HTML that is both previewed and printed. */
export async function documentHtml(outline: Outline, pages: Page[], loadFont: FontLoader): Promise<string> {
  return `<!DOCTYPE html>
<html lang="${outline.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NOTHING_FROM_OUTSIDE}">
<meta name="viewport" content="width=${screenSize(pages.length).width}">
<title>${escape(outline.title)}</title>
<style>${await fontCss(pages, loadFont)}${PAGE_CSS}</style>
</head>
<body>${pages.map((page) => pageHtml(page, outline)).join('')}</body>
</html>`;
}
