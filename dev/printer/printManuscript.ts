import type { Manuscript } from '../../src/domain/pages/documentOutline';
import { printJobOf } from '../../src/services/pdf/printJob';
import type { ChromiumPrinter } from './chromiumPrinter';
import { readFont } from './fontFiles';

export async function printManuscript(manuscript: Manuscript, printer: ChromiumPrinter): Promise<Uint8Array> {
  return printer.print(await printJobOf(manuscript, readFont));
}
