import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/metrics';
import { Chip } from '../shared/Chip';

const MODES = ['link', 'text'] as const;
export type Mode = (typeof MODES)[number];

export function ModeChips({ mode, onChange }: { mode: Mode; onChange: (mode: Mode) => void }): ReactElement {
  const { t } = useTranslation('addJob');
  return (
    <View role="radiogroup" aria-label={t('modes.label')} style={layout.wrapRow}>
      {MODES.map((each) => (
        <Chip key={each} label={t(`modes.${each}`)} selected={each === mode} onPress={() => onChange(each)} />
      ))}
    </View>
  );
}
