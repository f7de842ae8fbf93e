import { load } from 'cheerio';
import { unescape } from 'es-toolkit';
import { compile } from 'html-to-text';
import { tidyAdText } from '../../../../src/domain/postings/adText';
import { restoreBreaks } from '../../../../src/domain/postings/lineBreaks';

const ONE_BREAK = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const convert = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote'].map((selector) => ({
      selector,
      format: 'paragraph',
    })),
    ...['td', 'th', 'dt', 'dd', 'li'].map((selector) => ({ selector, format: 'block', options: ONE_BREAK })),
  ],
});

const LONGEST_FIELD = 300_000;
const BREAKING_TAG = /<\/?(?:p|br|li|div|h\d)\b/i;
const ESCAPED_BREAK = /(?:\\r)?\\n/g;
const ESCAPED_BLANK_LINE = /\\n(?:\\r)?\\n/;
/** A tag, or an entity that `unescape` does not decode. */
const NEEDS_PARSER = /<|&(?!(?:amp|lt|gt|quot|#39);)[#\w]/;
const ESCAPED_TAG = /&lt;\/?(?:p|br|li|div|h\d|strong)\b/i;

/** Plain text with its paragraphs, and a bullet before each list item. */
export function htmlToText(html: string): string {
  const text = convert(html);
  return tidyAdText(ESCAPED_BLANK_LINE.test(text) ? text.replace(ESCAPED_BREAK, '\n') : text)
    .replace(/^•\n+/gm, '• ')
    .replace(/^(• .*)\n\n(?=•)/gm, '$1\n');
}

/** Removes tags and decodes entities, keeping line breaks. Much faster than `htmlToText`, which lays out each word. */
function stripInlineMarkup(html: string): string {
  return tidyAdText(
    NEEDS_PARSER.test(html) ? load(html, { xml: { xmlMode: false } }).text() : unescape(html),
  );
}

/** Structured data holds HTML, HTML that was escaped once more, or plain text with line breaks. */
export function fieldToText(value: string): string {
  const source = value.slice(0, LONGEST_FIELD).replace(ESCAPED_BREAK, '\n');
  const html = ESCAPED_TAG.test(source) && !BREAKING_TAG.test(source) ? convert(source) : source;
  if (BREAKING_TAG.test(html)) return htmlToText(html);
  return restoreBreaks(stripInlineMarkup(html));
}

export function oneLine(text: string | undefined): string {
  return (text ?? '').replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
