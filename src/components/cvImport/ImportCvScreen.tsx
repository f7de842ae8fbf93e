import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '../../domain/cvImport/readOnDevice';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../services/navigation';
import { confirm } from '../../store/feedback';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { AiOffer } from './AiOffer';
import { ChooseSource } from './ChooseSource';
import { Review } from './Review';

type Step = Reading & { corrected?: boolean };

export function ImportCvScreen(): ReactElement {
  const { t } = useTranslation(['cvImport', 'common']);
  const [pasted, setPasted] = useState('');
  // The reading by rule and then the model's, each with its corrections, so that going back loses none.
  const [steps, setSteps] = useState<Step[]>([]);
  const allowLeaving = useLeaveGuard(pasted.trim() !== '' || steps.some(({ corrected }) => corrected));
  const step = steps.at(-1);
  const advance = (reading: Reading): void => setSteps((earlier) => [...earlier, reading]);
  if (!step) return <ChooseSource text={pasted} onChangeText={setPasted} onRead={advance} />;

  async function stepBack(): Promise<void> {
    const question = {
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      destructive: true,
    };
    if (!step?.corrected || (await confirm(question))) setSteps(steps.slice(0, -1));
  }

  function leave(): void {
    allowLeaving();
    goBack();
  }

  const offer = step.text ? <AiOffer text={step.text} onRead={advance} /> : null;
  const isPoor = step.draft.experience.length === 0 && !step.corrected;
  const aiNotice = steps.length > 1 && (
    <Notice icon="auto-fix" message={t('ai.done')}>
      <Button label={t('ai.undo')} onPress={stepBack} />
    </Notice>
  );
  return (
    <Review
      key={steps.length}
      reading={step}
      onCorrect={(draft) => setSteps([...steps.slice(0, -1), { ...step, draft, corrected: true }])}
      onBack={stepBack}
      onDone={leave}
      above={aiNotice || (isPoor && offer)}
      below={!isPoor && offer}
    />
  );
}
