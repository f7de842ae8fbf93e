import { outlineOf, type Manuscript } from '../../domain/pages/documentOutline';
import { documentFileName } from '../../domain/pages/fileName';
import { documentHtml, type FontLoader } from '../../domain/pages/html';
import { linkAreas } from '../../domain/pages/linkAreas';
import { typeset } from '../../domain/pages/typeset';
import type { PrintJob } from './pdfPrinter';

export async function printJobOf(manuscript: Manuscript, loadFont: FontLoader): Promise<PrintJob> {
  const outline = outlineOf(manuscript);
  const pages = typeset(outline);
  return {
    html: await documentHtml(outline, pages, loadFont),
    fileName: documentFileName(outline, manuscript.content.target),
    title: outline.title,
    language: outline.language,
    pages: pages.map((page) => ({ links: linkAreas(page) })),
  };
}
