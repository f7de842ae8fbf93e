import { loadBuffer, type CheerioAPI } from 'cheerio';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { Refusal } from '../../../../src/types/refusal';
import type { FetchedPage } from '../fetchPage';
import { oneLine } from './htmlText';
import { exceedsMarkupLimits } from './markupLimits';

/** A parsed page, with what several readers need gathered in one pass. */
export interface Outline {
  $: CheerioAPI;
  url: URL | null;
  elements: Element[];
  meta: Map<string, string>;
  /** What the page calls itself, in a tab and when shared. */
  titles: string[];
}

const DEEPEST_NESTING = 500;
const MOST_TEXT = 600_000;
const LONGEST_LABEL = 1_000;
const NEVER_TEXT = new Set(
  'script style noscript template svg iframe select textarea button title object video'.split(' '),
);
const INLINE = new Set('a b strong i em u span font small sup sub abbr time mark'.split(' '));
const NAMING_ATTRIBUTES =
  'id class role data-testid data-test data-qa data-cy data-automation data-automation-id'.split(' ');
const HIDING_CLASS = /(?:^| )(?:hidden|hide|d-none|is-hidden|ng-hide|sr-only|visually-?hidden)(?: |$)/;
const SHOWN_WHEN_WIDE = /\b(?:sm|md|lg|xl)[:-](?:block|flex|grid|inline)/;
const HIDING_STYLE = /display: ?none|visibility: ?hidden/i;

function isAccordionHeader({ name, parent }: Element): boolean {
  return name === 'button' && !!parent && isTag(parent) && /^h[2-6]$/.test(parent.name);
}

export function holdsText(node: AnyNode): node is Element {
  return isTag(node) && (!NEVER_TEXT.has(node.name) || isAccordionHeader(node));
}

export function isHidden({ attribs }: Element): boolean {
  const classes = attribs.class ?? '';
  return (
    'hidden' in attribs ||
    HIDING_STYLE.test(attribs.style ?? '') ||
    (HIDING_CLASS.test(classes) && !SHOWN_WHEN_WIDE.test(classes))
  );
}

/** What the markup calls an element, as lower-case words: `jobTitle` and `job__title` both give "job title". */
export function namesOf({ attribs }: Element): string {
  return NAMING_ATTRIBUTES.map((attribute) => attribs[attribute])
    .filter(Boolean)
    .join(' ')
    .slice(0, LONGEST_LABEL)
    .replace(/\s+/g, ' , ')
    .replace(/(?<=[a-z])(?=[A-Z])|[-_]+/g, ' ')
    .toLowerCase();
}

/** The lines that a visitor would see. */
export function visibleLines(nodes: AnyNode[], limit: number = Infinity): string[] {
  let text = '';
  const visit = (node: AnyNode): void => {
    if (isText(node)) text += node.data.slice(0, limit);
    if (text.length > limit || !holdsText(node) || isHidden(node)) return;
    const edge = INLINE.has(node.name) ? '' : '\0';
    text += edge;
    node.children.forEach(visit);
    text += edge;
  };
  nodes.forEach(visit);
  return text.split('\0').map(oneLine).filter(Boolean);
}

/** The lines of a heading or a link. One that was never closed holds the rest of the page, which is not read. */
export function labelLines(element: Element): string[] {
  return visibleLines(element.children, LONGEST_LABEL);
}

export function outlinePage({ bytes, contentType, url }: FetchedPage): Outline {
  if (exceedsMarkupLimits(bytes)) throw new Refusal('page_too_large');
  const $ = loadBuffer(bytes, {
    // Picks htmlparser2, which is several times as fast as the default parser.
    xml: { xmlMode: false, encodeEntities: 'utf8' },
    encoding: {
      defaultEncoding: 'utf-8',
      transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1],
    },
  });
  const elements: Element[] = [];
  let textLength = 0;
  const gather = (nodes: AnyNode[], depth: number): void => {
    for (const node of nodes) {
      if (isText(node)) textLength += node.data.trim().length;
      if (depth > DEEPEST_NESTING || textLength > MOST_TEXT) throw new Refusal('page_too_large');
      if (!isTag(node)) continue;
      elements.push(node);
      // A button's label is not ad text, but it may be the employer's name.
      if (node.name === 'button' || holdsText(node)) gather(node.children, depth + 1);
    }
  };
  gather($.root().contents().toArray(), 0);

  const meta = new Map<string, string>();
  for (const { name, attribs } of elements) {
    if (name === 'meta')
      meta.set((attribs.property ?? attribs.name ?? '').toLowerCase(), oneLine(attribs.content));
  }
  const tabTitle = oneLine($(elements.find(({ name }) => name === 'title')).text());
  const titles = [meta.get('og:title'), tabTitle, meta.get('twitter:title')].flatMap(
    (title) => title?.slice(0, 300) || [],
  );
  return { $, url: url ? new URL(url) : null, elements, meta, titles: [...new Set(titles)] };
}
