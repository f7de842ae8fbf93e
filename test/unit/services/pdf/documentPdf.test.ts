import { describe, expect, it, vi } from 'vitest';
import { currentPdf, exportPdf } from '../../../../src/services/pdf/documentPdf';
import type { PdfPrinter, PrintJob } from '../../../../src/services/pdf/pdfPrinter';
import type { PdfStore } from '../../../../src/services/pdfStore';
import type { UserData } from '../../../../src/services/sync/userData';
import type { TailoredDocument } from '../../../../src/types/document';

const bytesOf = (text: string) => new TextEncoder().encode(text);
const jobOf = (html: string): PrintJob => ({
  html,
  fileName: 'CV – Søby.pdf',
  title: 'CV',
  language: 'da',
  pages: [],
});

function setUp() {
  const files = new Map<string, Uint8Array>();
  const pdfStore: PdfStore = {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key) ?? null,
    remove: async (key) => void files.delete(key),
  };
  const print = vi.fn<PdfPrinter['print']>(async ({ html }) => bytesOf(html));
  const document = { id: 'cv', state: 'draft', updatedAt: 1 } as TailoredDocument;
  const documents = new Map([['cv', document]]);
  const data = {
    get: (_: string, id: string) => documents.get(id),
    update: async (_: string, _id: string, patch: object) => void Object.assign(document, patch),
  } as UserData;
  return { files, print, document, documents, data, services: { pdfStore, printer: { print } } };
}

describe('exportPdf', () => {
  it('stores the PDF and marks the document exported', async () => {
    const { files, document, data, services } = setUp();
    const file = await exportPdf('cv', jobOf('first'), services, data);
    expect(file).toEqual({ name: 'CV – Søby.pdf', mimeType: 'application/pdf', bytes: bytesOf('first') });
    expect(document.state).toBe('exported');
    expect([...files]).toEqual([[document.pdfKey, bytesOf('first')]]);
  });

  it('works without a PdfStore', async () => {
    const { document, data, services } = setUp();
    expect(await exportPdf('cv', jobOf('first'), { ...services, pdfStore: null }, data)).not.toBeNull();
    expect(document).toMatchObject({ state: 'exported', pdfKey: null });
  });

  it('leaves a draft a draft when printing fails', async () => {
    const { print, document, data, services } = setUp();
    print.mockRejectedValue(new Error('No space'));
    await expect(exportPdf('cv', jobOf('first'), services, data)).rejects.toThrow('No space');
    expect(document.state).toBe('draft');
  });

  it.each(['changed', 'deleted'])('keeps no PDF of a document that is %s while it prints', async (event) => {
    const { files, document, documents, data, services } = setUp();
    const exporting = exportPdf('cv', jobOf('first'), services, data);
    if (event === 'changed') document.updatedAt += 1;
    else documents.clear();
    await exporting;
    expect(document.state).toBe('draft');
    expect(files.size).toBe(0);
  });
});

describe('currentPdf', () => {
  it('gives the stored PDF while the pages are the same, and a new one once they differ', async () => {
    const { print, document, data, services } = setUp();
    await exportPdf('cv', jobOf('first'), services, data);
    expect((await currentPdf(document, jobOf('first'), services))?.bytes).toEqual(bytesOf('first'));
    expect(print).toHaveBeenCalledOnce();
    expect((await currentPdf(document, jobOf('new photo'), services))?.bytes).toEqual(bytesOf('new photo'));
  });

  it('prints and stores it again on a device that lacks it', async () => {
    const { files, document, data, services } = setUp();
    await exportPdf('cv', jobOf('first'), services, data);
    files.clear();
    expect((await currentPdf(document, jobOf('first'), services))?.bytes).toEqual(bytesOf('first'));
    expect([...files.keys()]).toEqual([document.pdfKey]);
  });
});
