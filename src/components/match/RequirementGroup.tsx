import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { MatchStatus, RequirementMatch } from '../../domain/matching/match';
import { layout, TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Touchable } from '../shared/Touchable';
import { STATUS_LOOKS } from './tones';

interface Props {
  status: MatchStatus;
  title: string;
  hint?: string;
  /** Those with another status are left out. */
  matches: RequirementMatch[];
  /** A longer group is folded to this many. */
  foldTo?: number;
  /** Shown under each requirement. */
  renderDetail?: (match: RequirementMatch) => ReactNode;
  onPress?: (match: RequirementMatch) => void;
}

export function RequirementGroup({
  status,
  title,
  hint,
  matches,
  foldTo = Infinity,
  renderDetail,
  onPress,
}: Props): ReactElement | null {
  const { t } = useTranslation('match');
  const { colors, tones } = useLapelTheme();
  const [isUnfolded, setUnfolded] = useState(false);
  const { tone, icon } = STATUS_LOOKS[status];
  const members = matches.filter((match) => match.status === status);
  if (members.length === 0) return null;
  // The button takes a row's room, so it never stands in for just one.
  const folds = members.length > foldTo + 1;
  return (
    <View role="group" aria-label={title} style={[styles.group, { borderColor: colors.outlineVariant }]}>
      <Text role="heading" aria-level={3} variant="titleSmall" style={{ color: tones[tone].ink }}>
        {`${title} (${members.length})`}
      </Text>
      {hint ? <Hint>{hint}</Hint> : null}
      {(folds && !isUnfolded ? members.slice(0, foldTo) : members).map((match, index) => {
        const row = (
          <View key={index} style={[styles.row, onPress && styles.tappable]}>
            <Icon source={icon} size={20} color={tones[tone].ink} />
            <View style={[layout.fill, layout.tightStack]}>
              <Text variant="bodyMedium">{match.requirement}</Text>
              {renderDetail?.(match)}
            </View>
            {onPress && <Icon source="chevron-right" size={20} color={colors.outline} />}
          </View>
        );
        return onPress ? (
          <Touchable key={index} role="button" onPress={() => onPress(match)}>
            {row}
          </Touchable>
        ) : (
          row
        );
      })}
      {folds && (
        <Button
          mode="text"
          icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          label={isUnfolded ? t('showFewer') : t('showMore', { more: members.length - foldTo })}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderTopWidth: 1, paddingTop: 12, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: 6 },
  tappable: { minHeight: TOUCH_TARGET },
});
