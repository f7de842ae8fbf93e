import { countBy, maxBy } from 'es-toolkit';
import { EMAIL } from '../../../../src/domain/cvImport/text/addresses';
import { DOCUMENT_TITLE } from '../../../../src/domain/cvImport/text/name';
import { fold } from '../../../../src/domain/cvImport/text/words';
import { isPageNumber } from '../../../../src/domain/cvImport/text/wrapping';
import { rowsOf, type Span } from './spans';

/** The share of the page's height, at top and bottom, where running headers and footers stand. */
const MARGIN = 0.13;
const PAGE_COUNT = /^\d{1,2}$|(?:^|[ –-])\d ?\/ ?\d$|(?:page|side) ?\d{1,2}(?: ?(?:of|af|\/) ?\d{1,2})?$/i;
const PRINT_DATE = /^(?:udskrevet|genereret|printed|generated)\b.{0,25}\d{4}$/i;

function textOf(row: Span[]): string {
  return row.map(({ text }) => text).join(' ');
}

/** Leaves out page numbers and running headers and footers. The first page keeps its header and its contact details. */
export function withoutMargins(pages: { spans: Span[]; height: number }[]): Span[][] {
  const name = fold(maxBy(pages[0]?.spans ?? [], ({ size }) => size)?.text ?? '');
  const keyOf = (row: Span[]): string =>
    `${Math.round((row[0]?.y ?? 0) / 3)} ${textOf(row).replace(/\b\d\b/g, '')}`;
  const pageRows = pages.map(({ spans }) => rowsOf(spans.filter(({ text }) => !isPageNumber(text))));
  const counts = countBy(pageRows.flat(), keyOf);
  return pageRows.map((rows, page) => {
    const height = pages[page]?.height ?? 0;
    return rows.flatMap((row, index) => {
      const [text, y] = [textOf(row), row[0]?.y ?? 0];
      const isHeader = page > 0 && index === 0 && y < height * MARGIN;
      const isFooter =
        index === rows.length - 1 && y > height * (1 - MARGIN) && !(page === 0 && EMAIL.test(text));
      if (!isHeader && !isFooter) return row;
      const namesDocument =
        text.length < 80 &&
        (text.search(DOCUMENT_TITLE) === 0 || (name.length > 5 && fold(text).includes(name)));
      return namesDocument || PAGE_COUNT.test(text) || PRINT_DATE.test(text) || counts[keyOf(row)] !== 1
        ? []
        : row;
    });
  });
}
