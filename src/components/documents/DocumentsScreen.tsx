import { uniq } from 'es-toolkit';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useDocuments } from '../../hooks/useDocuments';
import { useRecords } from '../../hooks/useRecords';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { EmptyState } from '../shared/EmptyState';
import { Screen } from '../shared/Screen';
import { DocumentFilters, type DocumentFilter } from './DocumentFilters';
import { DocumentRow } from './DocumentRow';
import { NoDocuments } from './NoDocuments';

const NO_FILTER: DocumentFilter = { type: null, jobId: null };

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const documents = useDocuments();
  const jobs = useRecords('jobs');
  const [filter, setFilter] = useState(NO_FILTER);
  const [scrollEnabled, setScrollEnabled] = useState(true);

  const jobsById = useMemo(() => new Map(jobs.map((job) => [job.id, job])), [jobs]);
  const jobsWithDocuments = useMemo(
    () => uniq(documents.flatMap(({ jobId }) => jobsById.get(jobId) ?? [])),
    [documents, jobsById],
  );
  // The filter lets go of a job whose last document is deleted.
  const jobId = jobsWithDocuments.some(({ id }) => id === filter.jobId) ? filter.jobId : null;
  const { type } = filter;
  const filteredDocuments = useMemo(
    () =>
      documents.filter(
        (document) => (!type || document.type === type) && (!jobId || document.jobId === jobId),
      ),
    [documents, type, jobId],
  );
  // The filter chip updates first, and the rows follow in an interruptible render.
  const visibleDocuments = useDeferredValue(filteredDocuments);
  const hasActiveFilter = documents.length > 0 && (type !== null || jobId !== null);

  const noMatch = (
    <EmptyState icon="filter-variant" title={t('noMatch.title')} message={t('noMatch.message')}>
      <Button label={t('noMatch.action')} onPress={() => setFilter(NO_FILTER)} />
    </EmptyState>
  );
  const filters = <DocumentFilters jobs={jobsWithDocuments} filter={{ type, jobId }} onChange={setFilter} />;
  return (
    <Screen tab scroll={false} title={t('common:tabs.documents')}>
      <FlatList
        data={visibleDocuments}
        renderItem={({ item }) => (
          <DocumentRow document={item} job={jobsById.get(item.jobId)} setScrollEnabled={setScrollEnabled} />
        )}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={3}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.list]}
        ListHeaderComponent={documents.length > 0 ? filters : null}
        ListEmptyComponent={hasActiveFilter ? noMatch : <NoDocuments />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: 8 } });
