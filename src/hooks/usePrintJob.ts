import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Manuscript } from '../domain/pages/documentOutline';
import { loadFont } from '../services/pdf/documentFonts';
import type { PrintJob } from '../services/pdf/pdfPrinter';
import { printJobOf } from '../services/pdf/printJob';

export function usePrintJob(manuscript: Manuscript): UseQueryResult<PrintJob> {
  return useQuery({
    queryKey: ['printJob', manuscript],
    queryFn: () => printJobOf(manuscript, loadFont),
    placeholderData: keepPreviousData,
    // The fonts are bundled, so this needs no network.
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
