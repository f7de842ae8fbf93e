import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchJobs } from '../../domain/board/search';
import type { JobPosting } from '../../types/job';
import { Field } from '../shared/Field';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Sheet } from '../shared/Sheet';

interface Props {
  jobs: JobPosting[];
  value: string | null;
  onPick: (jobId: string | null) => void;
  onClose: () => void;
}

/** Beyond this many, searching is quicker than scrolling. */
const MOST_LISTED = 12;

export function JobFilterSheet({ jobs, value, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('documents');
  const [query, setQuery] = useState('');
  const found = searchJobs(jobs, query);
  return (
    <Sheet title={t('filter.job')} onClose={onClose}>
      {jobs.length > MOST_LISTED && (
        <Field
          label={t('filter.search')}
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Panel flush>
        <View role="radiogroup" aria-label={t('filter.job')}>
          <Row
            role="radio"
            title={t('filter.allJobs')}
            checked={value === null}
            onPress={() => onPick(null)}
          />
          {found.slice(0, MOST_LISTED).map(({ id, title, company }) => (
            <Row
              key={id}
              role="radio"
              title={title}
              description={company}
              checked={id === value}
              onPress={() => onPick(id)}
            />
          ))}
        </View>
      </Panel>
      {found.length > MOST_LISTED && <Hint>{t('filter.more')}</Hint>}
      {found.length === 0 && <Hint>{t('filter.noJobs')}</Hint>}
    </Sheet>
  );
}
