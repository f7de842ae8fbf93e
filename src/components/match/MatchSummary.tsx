import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Tally } from '../../domain/matching/tally';
import { layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Hint } from '../shared/Hint';
import { Meter } from '../shared/Meter';
import { Notice } from '../shared/Notice';
import { FIT_LOOKS } from './tones';

export function MatchSummary({ met, total, fit }: Tally): ReactElement {
  const { t } = useTranslation('match');
  const { tones } = useLapelTheme();
  const { tone, icon } = FIT_LOOKS[fit];
  if (total === 0) return <Hint>{t('nothingToCount')}</Hint>;
  return (
    <>
      <View style={layout.row}>
        <Text variant="titleSmall" style={layout.fill}>
          {t('metLabel')}
        </Text>
        <Text variant="headlineSmall" style={{ color: tones[tone].ink }}>
          {t('count', { met, total })}
        </Text>
      </View>
      <Meter value={met / total} label={t('metLabel')} tone={tone} />
      <Notice tone={tone} icon={icon} title={t(`fit.${fit}.title`)} message={t(`fit.${fit}.message`)} />
    </>
  );
}
