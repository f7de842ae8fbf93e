import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Generation } from '../../hooks/useGenerate';
import { SECTION_KEYS, type Choices } from '../../types/choices';
import type { JobPosting } from '../../types/job';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Section } from '../shared/Section';
import { GenerationTerms } from './GenerationTerms';
import { STEPS, type Step } from './steps';

interface Props {
  job: JobPosting;
  choices: Choices;
  generation: Generation;
  onRevisit: (step: Step) => void;
}

export function ConfirmStep({ job, choices, generation, onRevisit }: Props): ReactElement {
  const { t } = useTranslation(['wizard', 'common']);
  const off = difference(SECTION_KEYS, choices.sections).map((section) => t(`common:sections.${section}`));
  const answers = {
    sections: off.length === 0 ? t('allSections') : t('sectionsWithout', { sections: off.join(', ') }),
    positioning: t(`positionings.${choices.positioning}.title`),
    language: t(`common:languages.${choices.language}`),
    theme: t(`common:themes.${choices.theme}`),
  };
  return (
    <>
      <GenerationTerms generation={generation} />
      <Section title={[job.title, job.company].filter(Boolean).join(', ')}>
        <Panel flush>
          {STEPS[choices.type]
            .filter((step) => step !== 'confirm')
            .map((step) => (
              <Row
                key={step}
                title={t(`steps.${step}.title`)}
                description={answers[step]}
                onPress={() => onRevisit(step)}
              />
            ))}
        </Panel>
      </Section>
    </>
  );
}
