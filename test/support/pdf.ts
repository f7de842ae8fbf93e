import { execFileSync } from 'node:child_process';
import { extractLinks, extractText, getMeta } from 'unpdf';

/** A grey square. */
export const PHOTO =
  'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

const WORD_BOX = /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;

function pdftotext(input: Uint8Array, ...options: string[]) {
  return execFileSync('pdftotext', [...options, '-', '-'], { input, encoding: 'utf8' });
}

export function popplerPages(pdf: Uint8Array) {
  return pdftotext(pdf).split('\f').slice(0, -1);
}

/** Where each page's words are printed, in points from its top left corner. */
export function wordBoxes(pdf: Uint8Array) {
  const pages = pdftotext(pdf, '-bbox').split('<page ').slice(1);
  return pages.map((page) =>
    [...page.matchAll(WORD_BOX)].map(([, left, top, right, bottom, text]) => ({
      text,
      left: Number(left),
      top: Number(top),
      right: Number(right),
      bottom: Number(bottom),
    })),
  );
}

// pdf.js takes over the buffer that it is given, so each call gets a copy.
export async function pdfJsPages(pdf: Uint8Array) {
  return (await extractText(new Uint8Array(pdf))).text;
}

export async function pdfLinks(pdf: Uint8Array) {
  return (await extractLinks(new Uint8Array(pdf))).links;
}

export async function pdfInfo(pdf: Uint8Array) {
  return (await getMeta(new Uint8Array(pdf))).info;
}
