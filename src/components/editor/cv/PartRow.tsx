import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { standingOf } from '../../../domain/editing/evidence';
import { GUTTER, layout, TOUCH_TARGET } from '../../../styles/metrics';
import { useLapelTheme } from '../../../styles/theme';
import type { Traced } from '../../../types/content';
import { Hint } from '../../shared/Hint';
import { Touchable } from '../../shared/Touchable';
import { STANDING_LOOKS } from '../evidence/standingLooks';
import { StandingTag } from '../evidence/StandingTag';

interface Props {
  part: Traced;
  text: string;
  detail?: string;
  look?: 'plain' | 'bullet' | 'heading';
  onPress: () => void;
}

/** A line, an entry's heading or an item, with a mark for how it came about. Plain copies need none. */
export function PartRow({ part, text, detail, look = 'plain', onPress }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { colors, tones } = useLapelTheme();
  const standing = standingOf(part);
  const { icon, tone } = STANDING_LOOKS[standing];
  const shown = text.trim() || t('cv.blank');
  const label = [shown, detail, t(`standings.${standing}.title`)].filter(Boolean).join(' · ');
  return (
    <Touchable role="button" aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.row}>
        {look === 'bullet' && <View style={[styles.bullet, { backgroundColor: colors.outline }]} />}
        <View style={[layout.fill, styles.texts]}>
          <Text
            variant={look === 'heading' ? 'titleMedium' : 'bodyLarge'}
            style={look !== 'heading' && styles.text}
          >
            {shown}
          </Text>
          {detail ? <Hint>{detail}</Hint> : null}
          {tone === 'warning' && <StandingTag standing={standing} />}
        </View>
        <View style={styles.mark}>
          {tone !== 'warning' && standing !== 'copied' && (
            <Icon source={icon} size={18} color={tones[tone].ink} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: GUTTER,
    paddingRight: 12,
    paddingVertical: 7,
  },
  row: { flexDirection: 'row', gap: 8 },
  bullet: { width: 5, height: 5, borderRadius: 3, marginTop: 9 },
  texts: { gap: 2 },
  text: { fontSize: 15, lineHeight: 22 },
  mark: { width: 18, marginTop: 2 },
});
