import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { applicationOf } from '../../domain/board/status';
import { useUserData } from '../../hooks/useUserData';
import { confirm } from '../../store/feedback';
import type { JobPosting } from '../../types/job';
import { CopyFieldsSheet } from '../jobLog/CopyFieldsSheet';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';

export function JobActions({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const data = useUserData();
  const [copying, setCopying] = useState(false);

  async function remove(): Promise<void> {
    const question = {
      title: t('detail.deleteTitle'),
      message: t(applicationOf(job) ? 'detail.deleteAppliedMessage' : 'detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    router.dismissTo('/');
    await data.remove('jobs', job.id);
  }

  return (
    <Panel flush>
      <Row
        icon="content-copy"
        title={t('log.copyTitle')}
        description={t('log.copyHint')}
        onPress={() => setCopying(true)}
      />
      <Divider />
      <Row destructive icon="trash-can-outline" title={t('detail.delete')} onPress={remove} />
      {copying && <CopyFieldsSheet job={job} onClose={() => setCopying(false)} />}
    </Panel>
  );
}
