import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Hint } from '../shared/Hint';
import type { Step } from './steps';

export function StepHeading({ step, steps }: { step: Step; steps: Step[] }): ReactElement {
  const { t } = useTranslation('wizard');
  const { colors } = useLapelTheme();
  const reached = steps.indexOf(step);
  useAnnouncement(t(`steps.${step}.title`));
  return (
    <View style={layout.tightStack}>
      <View aria-hidden style={styles.track}>
        {steps.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index <= reached ? colors.primary : colors.surfaceVariant },
            ]}
          />
        ))}
      </View>
      <View aria-live="polite" style={layout.tightStack}>
        <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
          {t('step', { step: reached + 1, steps: steps.length })}
        </Text>
        <Text role="heading" aria-level={2} variant="headlineSmall">
          {t(`steps.${step}.title`)}
        </Text>
      </View>
      <Hint>{t(`steps.${step}.hint`)}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 4, marginBottom: 12 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
