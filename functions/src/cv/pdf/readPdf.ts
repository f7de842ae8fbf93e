import { countBy } from 'es-toolkit';
import { EMAIL } from '../../../../src/domain/cvImport/text/addresses';
import { cellOf, lineOf, plainText, type Line } from '../../../../src/domain/cvImport/text/line';
import { fold } from '../../../../src/domain/cvImport/text/words';
import { isPageNumber } from '../../../../src/domain/cvImport/text/wrapping';
import { Refusal } from '../../../../src/types/refusal';
import { blocksOf, type Block } from './columns';
import { readPages, type Page } from './pages';
import { linesOf } from './paragraphs';
import { spansOf, type Span } from './spans';

/** A scanner's own stamp is shorter than this, and no CV is. */
const MIN_LETTERS = 40;
/** The share of the page's height, at top and bottom, where running headers and footers stand. */
const MARGIN = 0.09;
const PAGE_COUNT = /^\d{1,2}$|(?:^|[ –-])\d ?\/ ?\d$|(?:page|side) \d{1,2}(?: ?(?:of|af|\/) ?\d{1,2})?$/i;
const PROFILE_LINK = /^https?:\/\/(?:\w+\.)?(?:linkedin\.com\/in|github\.com)\/[^/]+\/?$/i;

/** Leaves out page numbers, and the headers and footers that repeat. The first page keeps its header. */
function bodiesOf(pages: Page[]): Span[][] {
  const keyOf = (span: Span): string => `${Math.round(span.y / 3)} ${span.text}`;
  const all = pages.map(({ boxes }) => spansOf(boxes));
  const counts = countBy(all.flat(), keyOf);
  return all.map((spans, index) => {
    const height = pages[index]?.height ?? 0;
    return spans.filter((span) => {
      const isFooter = span.y > height * (1 - MARGIN * 1.5);
      if (isPageNumber(span.text)) return false;
      if (!isFooter && span.y > height * MARGIN) return true;
      const isKept = index === 0 && (!isFooter || EMAIL.test(span.text));
      return !PAGE_COUNT.test(span.text) && (isKept || counts[keyOf(span)] === 1);
    });
  });
}

function opening([first, ...rest]: Line[]): Line[] {
  return first ? [{ ...first, opensBlock: true }, ...rest] : [];
}

/** The main text runs on from page to page, so sidebars are read after all of it. */
function inReadingOrder(pages: Block[][]): Line[] {
  const blocks = pages.flat();
  const read = (wanted: (block: Block) => boolean): Line[] =>
    blocks.filter(wanted).flatMap(({ spans }) => linesOf(spans));
  return [...read(({ place }) => place !== 'side'), ...opening(read(({ place }) => place === 'side'))];
}

/** The first page's links to the writer's mailbox and profiles, where the text does not spell them out. */
function hiddenAddresses(links: string[], text: string): Line[] {
  const letters = fold(text);
  const profiles = links.filter(
    (link) => PROFILE_LINK.test(link) && !letters.includes(fold(link.replace(/^.*?\/\/(?:www\.)?/, ''))),
  );
  const mailbox = EMAIL.test(text) ? [] : links.flatMap((link) => /^mailto:([^?]+)/.exec(link)?.[1] ?? []);
  return opening([...mailbox, ...profiles].flatMap((address) => lineOf([cellOf([address])], 0)));
}

export async function linesOfPdf(bytes: Uint8Array): Promise<Line[]> {
  const pages = await readPages(bytes);
  const lines = inReadingOrder(bodiesOf(pages).map(blocksOf));
  const text = plainText(lines);
  if (fold(text).length < MIN_LETTERS) throw new Refusal('no_text');
  return [...lines, ...hiddenAddresses(pages[0]?.links ?? [], text)];
}
