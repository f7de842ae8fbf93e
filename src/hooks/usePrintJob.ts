import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Manuscript } from '../domain/pages/documentOutline';
import { loadFont } from '../services/pdf/documentFonts';
import type { PrintJob } from '../services/pdf/pdfPrinter';
import { printJobOf } from '../services/pdf/printJob';
import { useIsPainted } from './useIsPainted';

export function usePrintJob(manuscript: Manuscript): UseQueryResult<PrintJob> {
  const isPainted = useIsPainted();
  return useQuery({
    queryKey: ['printJob', manuscript],
    queryFn: () => printJobOf(manuscript, loadFont),
    // Page layout is synchronous and must not delay the first frame of the preview.
    enabled: isPainted,
    placeholderData: keepPreviousData,
    // The fonts are bundled, so this needs no network.
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
