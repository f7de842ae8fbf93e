import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { groupByStatus, type JobGroup } from '../../domain/board/board';
import { searchJobs } from '../../domain/board/search';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../styles/metrics';
import type { JobPosting, JobStatus } from '../../types/job';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Screen } from '../shared/Screen';
import { BoardFilters } from './BoardFilters';
import { JobCard } from './JobCard';
import { ProfileBanner } from './ProfileBanner';
import { StatTiles } from './StatTiles';

export function BoardScreen(): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const jobs = useRecords('jobs');
  const documents = useRecords('documents');
  const today = useToday();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<JobStatus | null>(null);

  const written = useMemo(
    () =>
      new Set(
        documents
          .filter(({ state }) => state === 'draft' || state === 'exported')
          .map(({ type, jobId }) => `${type} ${jobId}`),
      ),
    [documents],
  );
  const rows = useMemo(
    () =>
      groupByStatus(searchJobs(jobs, query), today)
        .filter((group) => !status || group.status === status)
        .flatMap((group) => [group, ...group.jobs]),
    [jobs, query, status, today],
  );

  function renderRow({ item }: { item: JobGroup | JobPosting }): ReactElement {
    if ('id' in item) {
      return (
        <JobCard
          job={item}
          today={today}
          hasCv={written.has(`cv ${item.id}`)}
          hasLetter={written.has(`letter ${item.id}`)}
        />
      );
    }
    return (
      <Text role="heading" aria-level={2} variant="titleMedium" style={styles.group}>
        {t(`status.${item.status}`)} · {item.jobs.length}
      </Text>
    );
  }

  const hasJobs = jobs.length > 0;
  return (
    <Screen
      tab
      scroll={false}
      title={t('common:tabs.board')}
      actions={
        hasJobs && <Button mode="text" label={t('log.title')} onPress={() => router.navigate('/job/log')} />
      }
      footer={
        <>
          <Button
            grow
            icon="plus"
            label={t('board.add')}
            onPress={() => router.navigate('/job/new?mode=text')}
          />
          <Button
            grow
            mode="filled"
            icon="link-variant"
            label={t('board.import')}
            onPress={() => router.navigate('/job/new?mode=link')}
          />
        </>
      }
    >
      <FlatList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => ('id' in row ? row.id : row.status)}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.list]}
        ListHeaderComponent={
          <View style={layout.stack}>
            <ProfileBanner />
            {hasJobs && <StatTiles jobs={jobs} today={today} />}
            {(hasJobs || query !== '' || status !== null) && (
              <BoardFilters onStatus={setStatus} onQuery={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          hasJobs ? (
            <EmptyState
              icon="magnify"
              title={t('board.noneFoundTitle')}
              message={t('board.noneFoundMessage')}
            />
          ) : (
            <EmptyState
              icon="briefcase-outline"
              title={t('board.emptyTitle')}
              message={t('board.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 }, group: { marginTop: 20 } });
