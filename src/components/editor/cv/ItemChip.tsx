import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { CORNER, layout, TOUCH_TARGET } from '../../../styles/metrics';
import { useLapelTheme } from '../../../styles/theme';
import { Touchable } from '../../shared/Touchable';
import { STANDING_LOOKS } from '../evidence/standingLooks';
import { useCvEditing, type OpenItem } from './cvEditing';

export const ItemChip = memo(function ItemChip({ section, item }: OpenItem): ReactElement {
  const { t } = useTranslation('editor');
  const { colors, tones } = useLapelTheme();
  const { open } = useCvEditing();
  const { label, detail, origin } = item;
  const { icon, tone } = STANDING_LOOKS[origin];
  const text = (detail ? `${label} (${detail})` : label).trim() || t('cv.blank');
  return (
    <Touchable
      role="button"
      aria-label={`${text} · ${t(`standings.${origin}.title`)}`}
      onPress={() => open({ section, item })}
      style={[
        styles.chip,
        { backgroundColor: tone === 'warning' ? tones.warning.ground : colors.elevation.level2 },
      ]}
    >
      <View style={layout.row}>
        <Text variant="bodyMedium" style={layout.shrink}>
          {text}
        </Text>
        {origin !== 'copied' && <Icon source={icon} size={16} color={tones[tone].ink} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: CORNER,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
});
