import { EMAIL } from '../../../../src/domain/cvImport/text/addresses';
import {
  cellOf,
  lineOf,
  markBlockStart,
  plainText,
  type Line,
} from '../../../../src/domain/cvImport/text/line';
import { fold } from '../../../../src/domain/cvImport/text/words';
import { withSentencesJoined } from '../../../../src/domain/cvImport/text/wrapping';
import { Refusal } from '../../../../src/types/refusal';
import { blocksOf, type Block } from './columns';
import { withoutMargins } from './margins';
import { readPages } from './pages';
import { linesOf } from './paragraphs';
import { spansOf } from './spans';

/** A scanner's own stamp is shorter than this, and no CV is. */
const MIN_LETTERS = 40;
/** A dense CV has about 200 separate pieces of text on a page, and layout work grows with their square. */
const MAX_SPANS_PER_PAGE = 800;
const PROFILE_LINK = /^https?:\/\/(?:\w+\.)?(?:linkedin\.com\/in|github\.com)\/[^/]+\/?$/i;

/** The main text runs on from page to page, so sidebars are read after all of it. */
function inReadingOrder(pages: Block[][]): Line[] {
  const blocks = pages.flat();
  const read = (wanted: (block: Block) => boolean): Line[] =>
    withSentencesJoined(blocks.filter(wanted).flatMap(({ spans }) => linesOf(spans)));
  return [...read(({ place }) => place !== 'side'), ...markBlockStart(read(({ place }) => place === 'side'))];
}

/** The first page's links to the writer's mailbox and profiles, where the text does not spell them out. */
function hiddenAddresses(links: string[], text: string): Line[] {
  const letters = fold(text);
  const profiles = links
    .map((link) => link.replace(/\?.*/, ''))
    .filter(
      (link) => PROFILE_LINK.test(link) && !letters.includes(fold(link.replace(/^.*?\/\/(?:www\.)?/, ''))),
    );
  const mailbox = EMAIL.test(text) ? [] : links.flatMap((link) => /^mailto:([^?]+)/.exec(link)?.[1] ?? []);
  return markBlockStart([...mailbox, ...profiles].flatMap((address) => lineOf([cellOf([address])], 0)));
}

export async function linesOfPdf(bytes: Uint8Array): Promise<Line[]> {
  const pages = await readPages(bytes);
  const bodies = withoutMargins(pages.map(({ boxes, height }) => ({ spans: spansOf(boxes), height })));
  if (bodies.some((spans) => spans.length > MAX_SPANS_PER_PAGE)) throw new Refusal('too_much_text');
  const lines = inReadingOrder(bodies.map(blocksOf));
  const text = plainText(lines);
  if (fold(text).length < MIN_LETTERS) throw new Refusal('no_text');
  return [...lines, ...hiddenAddresses(pages[0]?.links ?? [], text)];
}
