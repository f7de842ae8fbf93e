import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { applicationOf } from '../../domain/board/status';
import { formatDay } from '../../domain/dates/format';
import { useLanguage } from '../../hooks/useLanguage';
import { layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import type { JobPosting } from '../../types/job';
import { MatchTag } from '../match/MatchTag';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { Tag } from '../shared/Tag';
import { Touchable } from '../shared/Touchable';
import { DeadlineTag } from './DeadlineTag';
import { STATUS_LOOK } from './statusLook';
import { StatusPicker } from './StatusPicker';

interface Props {
  job: JobPosting;
  today: string;
  hasCv: boolean;
  hasLetter: boolean;
}

export const JobCard = memo(function JobCard({ job, today, hasCv, hasLetter }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ink } = useLapelTheme().tones[STATUS_LOOK[job.status].tone];
  const open = (): void => router.navigate(`/job/${job.id}`);
  return (
    <Panel flush style={[styles.card, { borderLeftColor: ink }]}>
      <Touchable role="button" onPress={open}>
        <View style={styles.body}>
          <Text variant="titleMedium" numberOfLines={3}>
            {job.title}
          </Text>
          <Text variant="bodyMedium">{job.company}</Text>
          <View style={styles.tags}>
            <DeadlineTag job={job} today={today} />
            <MatchTag job={job} />
            {hasCv && <Tag tone="info" icon="file-account-outline" label={t('documentTypes.cv')} />}
            {hasLetter && <Tag tone="info" icon="email-outline" label={t('documentTypes.letter')} />}
          </View>
          <Hint>{formatDay(applicationOf(job)?.at ?? job.createdAt, language, 'short')}</Hint>
        </View>
      </Touchable>
      {/* Beside the card's button, not in it: a screen reader cannot reach a button inside another. */}
      <View style={styles.status}>
        <StatusPicker job={job} />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { borderLeftWidth: 4, marginTop: 8 },
  body: { padding: 14, gap: 2 },
  tags: { ...layout.wrapRow, gap: 6, marginTop: 6, marginBottom: 12 },
  status: { position: 'absolute', right: 10, bottom: 2 },
});
