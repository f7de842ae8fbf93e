import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/metrics';
import { POSITIONINGS, type Positioning } from '../../types/choices';
import { Option } from './Option';
import type { StepProps } from './steps';

const ICONS: Record<Positioning, string> = {
  same_level: 'trending-neutral',
  same_field: 'shuffle-variant',
  step_up: 'trending-up',
};

export function PositioningStep({ choices, onChoose }: StepProps): ReactElement {
  const { t } = useTranslation('wizard');
  return (
    <View role="radiogroup" aria-label={t('steps.positioning.title')} style={layout.stack}>
      {POSITIONINGS.map((positioning) => (
        <Option
          key={positioning}
          icon={ICONS[positioning]}
          title={t(`positionings.${positioning}.title`)}
          description={t(`positionings.${positioning}.hint`)}
          checked={choices.positioning === positioning}
          onPress={() => onChoose({ positioning })}
        />
      ))}
    </View>
  );
}
