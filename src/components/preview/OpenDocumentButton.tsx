import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useManuscript } from '../../hooks/useManuscript';
import { openFile } from '../../services/files/shareFile';
import { loadFont } from '../../services/pdf/documentFonts';
import { currentPdf } from '../../services/pdf/documentPdf';
import { printJobOf } from '../../services/pdf/printJob';
import { toast } from '../../store/feedback';
import type { DocumentContent } from '../../types/content';
import type { TailoredDocument } from '../../types/document';
import { Button } from '../shared/Button';

export function OpenDocumentButton({
  document,
}: {
  document: TailoredDocument & { content: DocumentContent };
}): ReactElement {
  const { t } = useTranslation('documents');
  const services = useServices();
  const manuscript = useManuscript(document, document.content);
  const { mutate: open, isPending } = useMutation({
    async mutationFn() {
      const file = await currentPdf(document, await printJobOf(manuscript, loadFont), services);
      if (file) await openFile(file);
    },
    onError: () => toast(t('failures.open')),
    networkMode: 'always',
    gcTime: 0,
  });
  return <Button icon="file-pdf-box" label={t('open')} busy={isPending} onPress={open} />;
}
