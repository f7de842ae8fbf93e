import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEmptySection, toggleSection } from '../../domain/generation/sections';
import { useFullProfile } from '../../hooks/useProfile';
import { SECTION_KEYS } from '../../types/choices';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import type { StepProps } from './steps';

export function SectionsStep({ choices: { sections }, onChoose }: StepProps): ReactElement {
  const { t } = useTranslation(['wizard', 'common']);
  const profile = useFullProfile();
  return (
    <Panel flush>
      {SECTION_KEYS.map((section) => (
        <Row
          key={section}
          role="switch"
          title={t(`common:sections.${section}`)}
          description={isEmptySection(profile, section) ? t('emptySection') : null}
          checked={sections.includes(section)}
          onPress={() => onChoose({ sections: toggleSection(sections, section) })}
        />
      ))}
    </Panel>
  );
}
