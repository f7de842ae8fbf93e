import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useServices } from '../context/ServicesContext';
import { outlineOf, type Manuscript } from '../domain/pages/documentOutline';
import { documentFileName } from '../domain/pages/fileName';
import { plainText } from '../domain/pages/plainText';
import { reportError } from '../services/crashReports';
import { shareFile } from '../services/files/shareFile';
import { exportPdf } from '../services/pdf/documentPdf';
import type { PrintJob } from '../services/pdf/pdfPrinter';
import { Refusal } from '../types/refusal';
import { useUserData } from './useUserData';

/** A PDF is printed from the very job that the preview shows. */
export type ExportOrder = { format: 'pdf'; job: PrintJob } | { format: 'word' | 'text' };

const WORD_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

async function shareWordFile(manuscript: Manuscript): Promise<void> {
  const { wordFile } = await import('../services/docx/wordFile');
  const outline = outlineOf(manuscript);
  const name = documentFileName(outline, manuscript.content.target, 'docx');
  await shareFile({ name, mimeType: WORD_TYPE, bytes: await wordFile(outline) });
}

async function copyText(manuscript: Manuscript): Promise<void> {
  if (!(await setStringAsync(plainText(outlineOf(manuscript))))) throw new Refusal('failed');
}

export function useExport(
  documentId: string,
  manuscript: Manuscript,
): UseMutationResult<void, Error, ExportOrder> {
  const services = useServices();
  const data = useUserData();
  return useMutation({
    async mutationFn(order) {
      if (order.format !== 'pdf')
        return order.format === 'word' ? shareWordFile(manuscript) : copyText(manuscript);
      const file = await exportPdf(documentId, order.job, services, data);
      if (file) await shareFile(file);
    },
    onError: (error) => reportError(error),
    networkMode: 'always',
    gcTime: 0,
  });
}
