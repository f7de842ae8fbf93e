import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Tally } from '../../../domain/editing/evidence';
import { layout } from '../../../styles/metrics';
import { useLapelTheme } from '../../../styles/theme';
import { Hint } from '../../shared/Hint';
import { Tag } from '../../shared/Tag';
import { OMITTED_LOOK, STANDING_LOOKS } from './standingLooks';

const EXCEPTIONS = [
  ['mended', STANDING_LOOKS.mended],
  ['ownWords', STANDING_LOOKS.own_words],
  ['omitted', OMITTED_LOOK],
  ['edited', STANDING_LOOKS.user],
] as const;

export const CheckSummary = memo(function CheckSummary({
  hint,
  ...tally
}: Tally & { hint?: string }): ReactElement {
  const { t } = useTranslation('editor');
  const { ink } = useLapelTheme().tones.success;
  const exceptions = EXCEPTIONS.filter(([kind]) => tally[kind] > 0);
  return (
    <View style={styles.summary}>
      <Icon source={STANDING_LOOKS.written.icon} size={18} color={ink} />
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="labelLarge" style={{ color: ink }}>
          {tally.checked > 0 ? t('tally.checked', { count: tally.checked }) : t('tally.allOwn')}
        </Text>
        {hint && <Hint>{hint}</Hint>}
        {exceptions.length > 0 && (
          <View style={[layout.wrapRow, layout.tightStack]}>
            {exceptions.map(([kind, look]) => (
              <Tag key={kind} label={t(`tally.${kind}`, { count: tally[kind] })} {...look} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 } });
