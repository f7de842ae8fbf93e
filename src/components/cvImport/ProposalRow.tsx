import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { changesTo, type Proposal } from '../../domain/cvImport/proposals';
import { useLanguage } from '../../hooks/useLanguage';
import { GUTTER, layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { Hint } from '../shared/Hint';
import { IconAction } from '../shared/IconAction';
import { Tag } from '../shared/Tag';
import { Touchable } from '../shared/Touchable';
import { isIncomplete, linesOf } from './describeProposal';

interface Props {
  proposal: Proposal;
  ticked: boolean;
  onToggle: () => void;
  onCorrect: () => void;
}

export function ProposalRow({ proposal, ticked, onToggle, onCorrect }: Props): ReactElement {
  const { t } = useTranslation('cvImport');
  const { colors } = useLapelTheme();
  const language = useLanguage();
  const { part, key, value, stored, standing } = proposal;
  const [title = '', ...details] = linesOf(value, language);
  const job = part === 'experience' ? value : null;
  const replaced =
    part === 'experience' &&
    stored &&
    changesTo<typeof value>(stored, value).description &&
    stored.description;
  const tags = [
    !!job?.achievements.length && (
      <Tag
        key="achievements"
        icon="format-list-bulleted"
        label={t('review.achievements', { count: job.achievements.length })}
      />
    ),
    isIncomplete(proposal) && (
      <Tag key="incomplete" tone="warning" icon="alert-outline" label={t('review.incomplete')} />
    ),
    standing !== 'new' && standing !== 'known' && (
      <Tag
        key="standing"
        tone={standing === 'fuller' ? 'info' : 'warning'}
        icon="swap-horizontal"
        label={t(`standings.${standing}`)}
      />
    ),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <Touchable role="checkbox" aria-checked={ticked} onPress={() => onToggle()} style={layout.fill}>
        <View style={styles.content}>
          <Icon
            source={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={ticked ? colors.primary : colors.outline}
          />
          <View style={[layout.fill, styles.text]}>
            <Text variant="bodyLarge" numberOfLines={5}>
              {title}
            </Text>
            {part === 'profile' && <Hint>{t(`fields.${key}`)}</Hint>}
            {[...details, job?.description].map((line, index) =>
              line ? (
                <Hint key={index} numberOfLines={2}>
                  {line}
                </Hint>
              ) : null,
            )}
            {tags.length > 0 && <View style={[layout.wrapRow, styles.tags]}>{tags}</View>}
            {stored ? (
              <Hint numberOfLines={4}>
                {t('standings.stored', { value: linesOf(stored, language).join(' · ') })}
              </Hint>
            ) : null}
            {replaced ? (
              <Hint numberOfLines={3}>{t('standings.replacesDescription', { value: replaced })}</Hint>
            ) : null}
          </View>
        </View>
      </Touchable>
      <View style={styles.action}>
        <IconAction
          icon="pencil-outline"
          label={t('review.correct', { name: part === 'profile' ? t(`fields.${key}`) : title })}
          onPress={onCorrect}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flexDirection: 'row', gap: 12, paddingLeft: GUTTER, paddingVertical: 12 },
  text: { gap: 2 },
  tags: { marginVertical: 4 },
  action: { padding: 2 },
});
