import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/metrics';
import { DOCUMENT_TYPES, type DocumentType } from '../../types/choices';
import type { JobPosting } from '../../types/job';
import { Chip } from '../shared/Chip';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { JobFilterSheet } from './JobFilterSheet';

export interface DocumentFilter {
  type: DocumentType | null;
  jobId: string | null;
}

interface Props {
  /** Those that have documents. */
  jobs: JobPosting[];
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

export function DocumentFilters({ jobs, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation('documents');
  const [picking, setPicking] = useState(false);
  const job = jobs.find(({ id }) => id === filter.jobId);

  function pickJob(jobId: string | null): void {
    setPicking(false);
    onChange({ ...filter, jobId });
  }

  return (
    <View style={[layout.stack, styles.filters]}>
      <Panel flush>
        <Row
          icon="filter-variant"
          title={job ? job.title : t('filter.job')}
          description={job?.company}
          onPress={() => setPicking(true)}
        />
      </Panel>
      <View role="radiogroup" aria-label={t('filter.type')} style={layout.wrapRow}>
        {[null, ...DOCUMENT_TYPES].map((type) => (
          <Chip
            key={type}
            label={t(`filter.${type ?? 'all'}`)}
            selected={type === filter.type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
      </View>
      {picking && (
        <JobFilterSheet jobs={jobs} value={filter.jobId} onPick={pickJob} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filters: { marginBottom: 8 } });
