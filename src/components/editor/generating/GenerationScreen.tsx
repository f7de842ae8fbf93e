import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { partsUnderWay, shareDone } from '../../../domain/generation/progress';
import { useGenerationStatus } from '../../../hooks/useGenerationStatus';
import type { TailoredDocument } from '../../../types/document';
import type { JobPosting } from '../../../types/job';
import { Hint } from '../../shared/Hint';
import { Meter } from '../../shared/Meter';
import { Notice } from '../../shared/Notice';
import { Panel } from '../../shared/Panel';
import { Screen } from '../../shared/Screen';
import { JobHeading } from '../JobHeading';
import { FailureScreen } from './FailureScreen';
import { StageRow } from './StageRow';

export function GenerationScreen({
  document,
  job,
}: {
  document: TailoredDocument;
  job: JobPosting;
}): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { failure, outOfTouch } = useGenerationStatus(document);
  if (failure) return <FailureScreen document={document} job={job} failure={failure} />;

  const progress = document.progress ?? {};
  const parts = partsUnderWay(progress);
  const title = t(`writing.title.${document.type}`);
  return (
    <Screen title={t(`common:documentTypes.${document.type}`)}>
      <JobHeading job={job} />
      <Panel>
        <Text role="heading" aria-level={2} variant="titleLarge">
          {title}
        </Text>
        <Meter value={shareDone(progress)} label={title} />
        <StageRow title={t('writing.reading')} done={parts.length > 0} />
        {parts.map(({ part, stage }) => (
          <StageRow
            key={part}
            title={part === 'letter' ? t('common:documentTypes.letter') : t(`common:sections.${part}`)}
            stage={t(`writing.stages.${stage}`)}
            done={stage === 'done'}
          />
        ))}
      </Panel>
      {outOfTouch ? (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('writing.outOfTouch.title')}
          message={t('writing.outOfTouch.message')}
        />
      ) : (
        parts.length > 0 && <Hint centred>{t('writing.mayLeave')}</Hint>
      )}
    </Screen>
  );
}
