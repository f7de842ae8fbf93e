import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toJsonResume } from '../../domain/cvImport/formats/toJsonResume';
import { useFullProfile } from '../../hooks/useProfile';
import { shareFile } from '../../services/files/shareFile';
import { toast } from '../../store/feedback';
import { Row } from '../shared/Row';

export function ExportProfileRow(): ReactElement {
  const { t } = useTranslation('cvImport');
  const profile = useFullProfile();
  const share = (): Promise<void> =>
    shareFile({ name: 'resume.json', mimeType: 'application/json', bytes: toJsonResume(profile) }).catch(() =>
      toast(t('export.failed')),
    );
  return (
    <Row icon="code-json" title={t('export.title')} description={t('export.description')} onPress={share} />
  );
}
