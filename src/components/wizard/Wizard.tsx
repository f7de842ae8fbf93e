import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGenerate } from '../../hooks/useGenerate';
import { useSteps } from '../../hooks/useSteps';
import { useWizardChoices } from '../../hooks/useWizardChoices';
import type { DocumentType } from '../../types/choices';
import type { JobPosting } from '../../types/job';
import { ThemePicker } from '../preview/ThemePicker';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { BlockerNotice } from './BlockerNotice';
import { ConfirmStep } from './ConfirmStep';
import { GenerateButton } from './GenerateButton';
import { LanguageStep } from './LanguageStep';
import { PositioningStep } from './PositioningStep';
import { SectionsStep } from './SectionsStep';
import { StepHeading } from './StepHeading';
import { STEPS } from './steps';

export function Wizard({ job, type }: { job: JobPosting; type: DocumentType }): ReactElement {
  const { t } = useTranslation('wizard');
  const steps = STEPS[type];
  const { index, goTo, back } = useSteps(steps.length);
  const step = steps[index] ?? 'confirm';
  const { choices, choose, finish } = useWizardChoices(job.id, type);
  const generation = useGenerate(job, choices, (documentId) => {
    router.replace(`/editor/${documentId}`);
    finish();
  });

  return (
    <Screen
      title={t(`title.${type}`)}
      onBack={back}
      scrollToTopOn={step}
      footer={
        step === 'confirm' ? (
          <GenerateButton generation={generation} label={t('generate')} />
        ) : (
          <Button grow mode="filled" label={t('next')} onPress={() => goTo(index + 1)} />
        )
      }
    >
      <StepHeading step={step} steps={steps} />
      {/* Said at once, so that nobody goes through every step to hear it. */}
      {index === 0 && generation.blockers.includes('empty_profile') && (
        <BlockerNotice blocker="empty_profile" jobId={job.id} />
      )}
      {step === 'sections' && <SectionsStep choices={choices} onChoose={choose} />}
      {step === 'positioning' && <PositioningStep choices={choices} onChoose={choose} />}
      {step === 'language' && <LanguageStep choices={choices} onChoose={choose} adText={job.rawText} />}
      {step === 'theme' && (
        <ThemePicker
          type={type}
          language={choices.language}
          value={choices.theme}
          onChange={(theme) => choose({ theme })}
        />
      )}
      {step === 'confirm' && (
        <ConfirmStep
          job={job}
          choices={choices}
          generation={generation}
          onRevisit={(earlier) => goTo(steps.indexOf(earlier))}
        />
      )}
    </Screen>
  );
}
