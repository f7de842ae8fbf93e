import { outlineOf, type Manuscript } from '../../src/domain/pages/documentOutline';
import { documentHtml } from '../../src/domain/pages/html';
import { typeset } from '../../src/domain/pages/typeset';
import type { ChromiumPrinter } from './chromiumPrinter';
import { readFont } from './fontFiles';

export async function printManuscript(manuscript: Manuscript, printer: ChromiumPrinter): Promise<Uint8Array> {
  const outline = outlineOf(manuscript);
  return printer.print({ html: await documentHtml(outline, typeset(outline), readFont) });
}
