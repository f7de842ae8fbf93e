import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useGenerate } from '../../../hooks/useGenerate';
import { useUserData } from '../../../hooks/useUserData';
import type { TailoredDocument } from '../../../types/document';
import type { JobPosting } from '../../../types/job';
import type { GenerationFailure } from '../../../types/refusal';
import { EmptyState } from '../../shared/EmptyState';
import { Screen } from '../../shared/Screen';
import { Tag } from '../../shared/Tag';
import { GenerateButton } from '../../wizard/GenerateButton';
import { GenerationTerms } from '../../wizard/GenerationTerms';
import { JobHeading } from '../JobHeading';

interface Props {
  document: TailoredDocument;
  job: JobPosting;
  failure: GenerationFailure;
}

export function FailureScreen({ document, job, failure }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const data = useUserData();
  const retry = useGenerate(job, document, (id) => {
    router.setParams({ id });
    void data.remove('documents', document.id);
  });
  useAnnouncement(t(`failed.causes.${failure}`));
  return (
    <Screen
      title={t(`common:documentTypes.${document.type}`)}
      footer={<GenerateButton generation={retry} label={t('common:retry')} />}
    >
      <JobHeading job={job} />
      <EmptyState
        icon="file-alert-outline"
        title={t(`failed.title.${document.type}`)}
        message={t(`failed.causes.${failure}`)}
      >
        <View role="alert">
          <Tag tone="success" icon="check" label={t('failed.notCharged')} />
        </View>
      </EmptyState>
      <GenerationTerms generation={retry} />
    </Screen>
  );
}
