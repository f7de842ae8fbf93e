import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDay } from '../../domain/dates/format';
import { applicationsIn, presetRange } from '../../domain/jobLog/applications';
import { jobLogCsv } from '../../domain/jobLog/csv';
import { useLanguage } from '../../hooks/useLanguage';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { shareFile } from '../../services/files/shareFile';
import { toast } from '../../store/feedback';
import { layout } from '../../styles/metrics';
import type { JobPosting } from '../../types/job';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Screen } from '../shared/Screen';
import { CopyFieldsSheet } from './CopyFieldsSheet';
import { RangePicker, type ChosenRange } from './RangePicker';

export function JobLogScreen(): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const language = useLanguage();
  const today = useToday();
  const jobs = useRecords('jobs');
  const [range, setRange] = useState<ChosenRange>({
    preset: 'thisMonth',
    ...presetRange('thisMonth', today),
  });
  const [opened, setOpened] = useState<JobPosting | null>(null);
  const applications = useMemo(() => applicationsIn(jobs, range), [jobs, range]);

  function exportCsv(): void {
    const bytes = jobLogCsv(
      applications.map(({ job }) => job),
      (field) => t(`log.fields.${field}`),
    );
    const name = `${t('log.title')} ${range.from} – ${range.to}.csv`;
    shareFile({ name, mimeType: 'text/csv', bytes }).catch(() => toast(t('common:failures.failed')));
  }

  return (
    <Screen
      scroll={false}
      title={t('log.title')}
      footer={
        <Button
          grow
          mode="filled"
          icon="table-arrow-right"
          label={t('log.export')}
          disabled={applications.length === 0}
          onPress={exportCsv}
        />
      }
    >
      <FlatList
        data={applications}
        keyExtractor={({ job }) => job.id}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.stack]}
        ListHeaderComponent={
          <View style={layout.stack}>
            <Hint>{t('log.intro')}</Hint>
            <RangePicker today={today} range={range} onChange={setRange} />
            <View>
              <Text role="heading" aria-level={2} variant="titleMedium">
                {t('log.count', { count: applications.length })}
              </Text>
              <Hint>{`${formatDay(range.from, language)} – ${formatDay(range.to, language)}`}</Hint>
            </View>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('log.emptyTitle')}
            message={t('log.emptyMessage')}
          />
        }
        renderItem={({ item: { job, day } }) => (
          <Panel flush>
            <Row
              title={job.title}
              description={`${job.company} · ${formatDay(day, language, 'short')}`}
              onPress={() => setOpened(job)}
            />
          </Panel>
        )}
      />
      {opened && <CopyFieldsSheet job={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
