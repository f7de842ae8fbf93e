import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { addPart, type CvList } from '../../../domain/editing/lists';
import { withSource, type Offer } from '../../../domain/editing/profileParts';
import { CORNER, layout, TOUCH_TARGET } from '../../../styles/metrics';
import { useLapelTheme } from '../../../styles/theme';
import type { Traced } from '../../../types/content';
import { Button } from '../../shared/Button';
import { Touchable } from '../../shared/Touchable';
import { useCvEditing } from './cvEditing';

interface Props<Part extends Traced> {
  list: CvList<Part>;
  leftOut: Offer<Part>[];
  addLabel: string;
  onAdd: () => void;
}

/** The two ways to lengthen a list: type something new, or bring in what the profile has and the CV has not. */
export function ListFooter<Part extends Traced>({
  list,
  leftOut,
  addLabel,
  onAdd,
}: Props<Part>): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useLapelTheme();
  const { apply } = useCvEditing();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <View style={styles.footer}>
      <View style={styles.buttons}>
        <Button mode="text" icon="plus" label={addLabel} onPress={onAdd} />
        {leftOut.length > 0 && (
          <Button
            mode="text"
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={t('cv.leftOut', { count: leftOut.length })}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </View>
      {unfolded &&
        leftOut.map(({ part, source }) => (
          <Touchable
            key={part.id}
            role="button"
            aria-label={t('cv.bringIn', { text: source.text })}
            onPress={() => apply(withSource(source, addPart(list, part)))}
            style={[styles.offer, { backgroundColor: colors.elevation.level2 }]}
          >
            <View style={layout.row}>
              <Text variant="bodyMedium" style={layout.fill}>
                {source.text}
              </Text>
              <Icon source="plus-circle-outline" size={22} color={colors.primary} />
            </View>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  offer: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: CORNER - 4,
    padding: 12,
    marginBottom: 4,
  },
});
