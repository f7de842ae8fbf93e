import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withStatus } from '../../domain/board/status';
import type { Draft } from '../../hooks/useDraft';
import { useUserData } from '../../hooks/useUserData';
import { toast } from '../../store/feedback';
import type { JobPosting } from '../../types/job';
import { OpenDocumentButton } from '../preview/OpenDocumentButton';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';

export function ExportedNotice({ draft, job }: { draft: Draft; job: JobPosting }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const data = useUserData();
  const isCurrent = draft.state === 'exported';
  const unsent = job.status === 'saved' || job.status === 'applying';

  function markApplied(): void {
    const { status, timeline = null } = job;
    void data.update('jobs', job.id, withStatus(job, 'applied', Date.now()));
    toast(t('exported.marked'), {
      label: t('common:undo'),
      onPress: () => void data.update('jobs', job.id, { status, timeline }),
    });
  }

  return (
    <Notice
      tone={isCurrent ? 'success' : 'neutral'}
      title={t(isCurrent ? 'exported.title' : 'exported.changed')}
      message={unsent ? t('exported.askApplied') : draft.fileName}
    >
      <View style={styles.actions}>
        <OpenDocumentButton document={draft} />
        {unsent && (
          <Button icon="send-check-outline" label={t('exported.markApplied')} onPress={markApplied} />
        )}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, maxWidth: 320, gap: 8 } });
