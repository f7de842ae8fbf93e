import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ANSWER_LISTS } from '../../domain/matching/gapAnswer';
import { layout } from '../../styles/metrics';
import type { ExperienceEntry } from '../../types/profile';
import { Chip } from '../shared/Chip';

interface Props {
  jobs: ExperienceEntry[];
  /** A list, or a job's id. */
  value: string;
  onChange: (place: string) => void;
}

export function PlacePicker({ jobs, value, onChange }: Props): ReactElement {
  const { t } = useTranslation(['match', 'common']);
  const places = [
    ...ANSWER_LISTS.map((list) => ({ id: list, label: t(`common:sections.${list}s`) })),
    ...jobs.map(({ id, role, employer }) => ({ id, label: [role, employer].filter(Boolean).join(', ') })),
  ];
  return (
    <View role="radiogroup" aria-label={t('gap.where')} style={layout.tightStack}>
      <Text aria-hidden variant="labelLarge">
        {t('gap.where')}
      </Text>
      <View style={layout.wrapRow}>
        {places.map(({ id, label }) => (
          <Chip key={id} label={label} selected={id === value} onPress={() => onChange(id)} />
        ))}
      </View>
    </View>
  );
}
