import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { LIMITS } from '../../../../src/types/limits';
import { Refusal } from '../../../../src/types/refusal';
import { addDrawnBullets, findDots, type OperatorList } from './drawnBullets';
import type { Box } from './spans';
import { isTracked, untracker } from './tracking';

export interface Page {
  boxes: Box[];
  height: number;
  /** Where its links lead. A CV often shows only "LinkedIn" or a user name. */
  links: string[];
}

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** A glyph, or the spacing between two. */
type TextOperand = { unicode: string } | number;

// pdf.js trims its font data with this method, which Node has only from version 21.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, length: number): ArrayBuffer {
      return this.slice(0, length);
    },
  });
}

async function withoutTracking(boxes: Box[], { fnArray, argsArray }: OperatorList): Promise<Box[]> {
  if (!boxes.some(({ text }) => isTracked(text))) return boxes;
  const { OPS } = await getResolvedPDFJS();
  const glyphs = fnArray.flatMap((operator, index) =>
    operator === OPS.showText ? (argsArray[index]?.[0] as TextOperand[]) : [],
  );
  const untrack = untracker(glyphs.map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode)).join(''));
  return boxes.map((box) => (isTracked(box.text) ? { ...box, text: untrack(box.text) } : box));
}

async function readPage(pdf: PdfDocument, number: number): Promise<Page> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const boxes = items.flatMap((item, order) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [, , skew = 0, scale = 0, x = 0, y = 0]: number[] = item.transform;
    const [left = 0, top = 0]: number[] = viewport.convertToViewportPoint(x, y);
    const size = Math.round(Math.hypot(skew, scale) * 2) / 2 || 1;
    return [{ text: item.str, left, right: left + item.width, y: top, size, font: item.fontName, order }];
  });
  const annotations: { url?: string }[] = await page.getAnnotations();
  const operators = await page.getOperatorList();
  const dots = findDots(operators, viewport.transform, await getResolvedPDFJS());
  return {
    boxes: addDrawnBullets(await withoutTracking(boxes, operators), dots),
    height: viewport.height,
    links: annotations.flatMap(({ url }) => url ?? []),
  };
}

export async function readPages(bytes: Uint8Array): Promise<Page[]> {
  let pdf: PdfDocument | undefined;
  try {
    // pdf.js takes over the buffer that it is given, and its warnings can quote the file. No picture is decoded.
    pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, maxImageSize: 1 });
    if (pdf.numPages > LIMITS.cvPages) throw new Refusal('too_many_pages');
    const pages: Page[] = [];
    let characters = 0;
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await readPage(pdf, number);
      characters += page.boxes.reduce((sum, { text }) => sum + text.length, 0);
      if (characters > LIMITS.cvText) throw new Refusal('too_much_text');
      pages.push(page);
    }
    return pages;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(error instanceof Error && error.name === 'PasswordException' ? 'password' : 'damaged');
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
