import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocuments } from '../../hooks/useDocuments';
import { Hint } from '../shared/Hint';
import { Section } from '../shared/Section';
import { DocumentRow } from './DocumentRow';

export function JobDocuments({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const documents = useDocuments(jobId);
  return (
    <Section title={t('common:tabs.documents')}>
      {documents.length === 0 && <Hint>{t('noneForJob')}</Hint>}
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </Section>
  );
}
