import { sha256Hex } from '../../domain/hash';
import type { TailoredDocument } from '../../types/document';
import type { OutgoingFile } from '../files/outgoingFile';
import type { Services } from '../services';
import type { UserData } from '../sync/userData';
import type { PrintJob } from './pdfPrinter';

type PdfServices = Pick<Services, 'printer' | 'pdfStore'>;

/** The key follows from all that is on the pages, so a stored PDF is never taken for a changed document's. */
function keyOf(documentId: string, job: PrintJob): string {
  return `${documentId}-${sha256Hex(job.html).slice(0, 32)}.pdf`;
}

function fileOf(job: PrintJob, bytes: Uint8Array | null): OutgoingFile | null {
  return bytes && { name: job.fileName, mimeType: 'application/pdf', bytes };
}

/** Prints and stores the PDF, and marks the document exported. Null where the printer keeps the file. */
export async function exportPdf(
  documentId: string,
  job: PrintJob,
  { printer, pdfStore }: PdfServices,
  data: Pick<UserData, 'get' | 'update'>,
): Promise<OutgoingFile | null> {
  const printedVersion = data.get('documents', documentId)?.updatedAt;
  const bytes = await printer.print(job);
  const key = bytes && pdfStore ? keyOf(documentId, job) : null;
  if (bytes && key) await pdfStore?.put(key, bytes);

  // Meanwhile another device may have changed or deleted the document.
  const current = data.get('documents', documentId);
  if (current && current.updatedAt === printedVersion) {
    await data.update('documents', documentId, { state: 'exported', pdfKey: key, fileName: job.fileName });
  } else if (key && key !== current?.pdfKey) await pdfStore?.remove(key);
  return fileOf(job, bytes);
}

/** The stored PDF if it is there and still right, and otherwise a new print. */
export async function currentPdf(
  { id, pdfKey }: Pick<TailoredDocument, 'id' | 'pdfKey'>,
  job: PrintJob,
  { printer, pdfStore }: PdfServices,
): Promise<OutgoingFile | null> {
  if (!pdfStore || !pdfKey || pdfKey !== keyOf(id, job)) return fileOf(job, await printer.print(job));
  const stored = await pdfStore.get(pdfKey);
  if (stored) return fileOf(job, stored);
  const bytes = await printer.print(job);
  if (bytes) await pdfStore.put(pdfKey, bytes);
  return fileOf(job, bytes);
}
