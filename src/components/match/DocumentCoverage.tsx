import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchDocument } from '../../domain/matching/documentMatch';
import { tally } from '../../domain/matching/tally';
import { useToday } from '../../hooks/useToday';
import type { DocumentContent } from '../../types/content';
import type { JobPosting } from '../../types/job';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { CoverageSheet } from './CoverageSheet';

interface Props {
  job: Pick<JobPosting, 'requirements'>;
  content: DocumentContent;
}

/** How many of the ad's requirements the document answers. It follows the typing without holding it up. */
export function DocumentCoverage({ job: { requirements }, content }: Props): ReactElement | null {
  const { t } = useTranslation('match');
  const today = useToday();
  const settled = useDeferredValue(content);
  const matches = useMemo(() => matchDocument(requirements, settled, today), [requirements, settled, today]);
  const [isOpen, setOpen] = useState(false);
  const { met, total } = tally(matches);
  if (total === 0) return null;
  return (
    <Panel flush>
      <Row
        icon="format-list-checks"
        title={t('coverage.count', { met, total })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CoverageSheet matches={matches} type={content.type} onClose={() => setOpen(false)} />}
    </Panel>
  );
}
