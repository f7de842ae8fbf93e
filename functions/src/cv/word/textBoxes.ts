import type { CheerioAPI } from 'cheerio';
import { partition, sortBy, uniq } from 'es-toolkit';
import { headingKind } from '../../../../src/domain/cvImport/text/headings';

type Selection = ReturnType<ReturnType<CheerioAPI['root']>['find']>;

interface TextBox {
  xml: string;
  paragraphTexts: string[];
  /** In points from the box's anchor. */
  x: number;
  y: number;
  isBelowAnchor: boolean;
}

const CONTENT = 'w\\:txbxContent';
const PARAGRAPH = 'w\\:p';
const EMU_PER_POINT = 12_700;
// In points.
const LINE_HEIGHT = 12;
const COLUMN_TOLERANCE = 40;

function getParagraphTexts($: CheerioAPI, container: Selection): string[] {
  const paragraphs = container.find(PARAGRAPH).toArray();
  return paragraphs.map((paragraph) => $(paragraph).text().trim()).filter(Boolean);
}

/** DrawingML gives an offset for the drawing and one for each shape in a group. VML gives a CSS margin. */
function getOffset(content: Selection, axis: 'x' | 'y'): number {
  const [position, margin] =
    axis === 'x' ? ['wp\\:positionH', /left:(-?[\d.]+)pt/] : ['wp\\:positionV', /top:(-?[\d.]+)pt/];
  const drawing = content.closest('wp\\:anchor');
  if (drawing.length === 0)
    return Number(margin.exec(content.parent().parent().attr('style') ?? '')?.[1] ?? 0);
  const drawingOffset = drawing.children(position).children('wp\\:posOffset').text();
  const shapeOffset = content.closest('wps\\:wsp').children('wps\\:spPr').find('a\\:off').attr(axis);
  return (Number(drawingOffset) + Number(shapeOffset ?? 0)) / EMU_PER_POINT;
}

function readTextBox($: CheerioAPI, content: Selection): TextBox {
  const y = getOffset(content, 'y');
  const origin =
    content.closest('wp\\:anchor').children('wp\\:positionV').attr('relativeFrom') ?? 'paragraph';
  return {
    xml: content.html() ?? '',
    paragraphTexts: getParagraphTexts($, content),
    x: getOffset(content, 'x'),
    y,
    isBelowAnchor: origin === 'paragraph' && y > LINE_HEIGHT,
  };
}

/** A file lists boxes in the order they were drawn. Boxes that start with a heading show where the columns are. */
function sortIntoReadingOrder(boxes: readonly TextBox[]): TextBox[] {
  const headed = boxes.filter(({ paragraphTexts }) => headingKind(paragraphTexts[0] ?? ''));
  const [leftmost, ...others] = sortBy(headed, ['x']);
  const secondColumn = leftmost && others.find(({ x }) => x > leftmost.x + 2 * COLUMN_TOLERANCE);
  const gutter = (secondColumn?.x ?? Infinity) - COLUMN_TOLERANCE;
  return sortBy(boxes, [({ x }) => Number(x >= gutter), ({ y }) => Math.round(y / LINE_HEIGHT), 'x']);
}

function joinXml(boxes: readonly TextBox[]): string {
  return boxes.map(({ xml }) => xml).join('');
}

function hasOwnSection({ paragraphTexts }: TextBox): boolean {
  return paragraphTexts.slice(0, -1).some(headingKind);
}

/** Removes the boxes from the document, and returns them by the paragraph that anchors them. */
function detachTextBoxes($: CheerioAPI): { anchor: Selection; boxes: TextBox[] }[] {
  const outermostParagraphs = $(CONTENT)
    .toArray()
    .flatMap((content) => $(content).parents(PARAGRAPH).last().toArray());
  return uniq(outermostParagraphs).map((paragraph) => {
    const anchor = $(paragraph);
    // Word writes each box twice: as DrawingML, and as VML for older readers.
    anchor.find('mc\\:Choice').has(CONTENT).siblings('mc\\:Fallback').empty();
    const contents = anchor.find(CONTENT).filter((_, content) => $(content).parents(CONTENT).length === 0);
    const boxes = contents.toArray().map((content) => readTextBox($, $(content)));
    anchor.find('w\\:drawing, w\\:pict').empty();
    return { anchor, boxes: sortIntoReadingOrder(boxes) };
  });
}

/**
 * Turns text boxes, most kinds of which mammoth skips, into ordinary paragraphs beside their anchor.
 * Returns the XML of sidebars instead of inlining it, since their headings would end the anchor's section.
 */
export function inlineTextBoxes($: CheerioAPI): string[] {
  if ($(CONTENT).length === 0) return [];
  const groups = detachTextBoxes($);
  const bodyHasHeadings = getParagraphTexts($, $('w\\:body')).some(headingKind);
  return groups.flatMap(({ anchor, boxes }) => {
    const [sidebars, inlined] = partition(boxes, (box) => bodyHasHeadings && hasOwnSection(box));
    const [below, above] = partition(inlined, (box) => bodyHasHeadings && box.isBelowAnchor);
    anchor.before(joinXml(above)).after(joinXml(below));
    return sidebars.map(({ xml }) => xml);
  });
}
