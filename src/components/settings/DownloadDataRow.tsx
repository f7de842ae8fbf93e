import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../context/SessionContext';
import { dayKey } from '../../domain/dates/format';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { shareFile } from '../../services/files/shareFile';
import { exportUserData } from '../../services/sync/dataExport';
import { toast } from '../../store/feedback';
import { GENERAL_FAILURES, reasonOf } from '../../types/refusal';
import { Row } from '../shared/Row';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { engine, email } = useUserSession();
  const loaded = useSyncStatus((status) => status.loaded);
  const download = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const now = new Date();
      const bytes = await exportUserData(engine, email, now);
      await shareFile({ name: `Lapel-data-${dayKey(now)}.json`, mimeType: 'application/json', bytes });
    },
    onError: (error) => toast(t(`common:failures.${reasonOf(error, GENERAL_FAILURES)}`)),
  });
  const busy = !loaded || download.isPending;
  return (
    <Row
      icon="download-outline"
      title={t('download.title')}
      description={t(busy ? 'download.busy' : 'download.text')}
      disabled={busy}
      onPress={download.mutate}
    />
  );
}
