import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import type { Draft } from '../../hooks/useDraft';
import { useGenerate } from '../../hooks/useGenerate';
import type { JobPosting } from '../../types/job';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { GenerateButton } from '../wizard/GenerateButton';
import { GenerationTerms } from '../wizard/GenerationTerms';

export type Order = 'regenerate' | 'matchingLetter';

interface Props {
  order: Order;
  draft: Draft;
  job: JobPosting;
  onClose: () => void;
}

/** Confirms a new document with this one's choices. */
export function OrderSheet({ order, draft, job, onClose }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'wizard', 'common']);
  const type = order === 'regenerate' ? draft.type : 'letter';
  const generation = useGenerate(job, { ...draft, type }, (documentId) => {
    onClose();
    router.push(`/editor/${documentId}`);
  });
  return (
    <Sheet
      title={t(`${order}.title`)}
      // An order on its way cannot be called off.
      onClose={() => !generation.starting && onClose()}
      footer={
        <>
          <Button label={t('common:cancel')} disabled={generation.starting} onPress={onClose} />
          <GenerateButton
            generation={generation}
            label={order === 'regenerate' ? t('regenerate.action') : t('wizard:generate')}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{t(`${order}.message`)}</Text>
      <GenerationTerms generation={generation} />
    </Sheet>
  );
}
