import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import type { RequirementMatch } from '../../domain/matching/match';
import { tally } from '../../domain/matching/tally';
import { useMatch } from '../../hooks/useMatch';
import { useLapelTheme } from '../../styles/theme';
import type { JobPosting } from '../../types/job';
import { Button } from '../shared/Button';
import { IconAction } from '../shared/IconAction';
import { Notice } from '../shared/Notice';
import { Panel } from '../shared/Panel';
import { Section } from '../shared/Section';
import { Sheet } from '../shared/Sheet';
import { EvidenceLines } from './EvidenceLines';
import { GapSheet } from './GapSheet';
import { MatchSummary } from './MatchSummary';
import { RequirementGroup } from './RequirementGroup';

/** The gaps come first, since they are what the user can do something about. */
const COUNTED = ['missing', 'partial', 'met'] as const;
const ROWS_SHOWN = 3;

export function MatchCard({ job }: { job: Pick<JobPosting, 'id' | 'requirements'> }): ReactElement {
  const { t } = useTranslation('match');
  const { colors } = useLapelTheme();
  const matches = useMatch(job.requirements);
  const [opened, setOpened] = useState<RequirementMatch | null>(null);
  const close = (): void => setOpened(null);
  const edit = (): void => router.push({ pathname: '/job/edit', params: { id: job.id } });

  function renderDetail({ status, evidence }: RequirementMatch): ReactElement {
    return (
      <>
        <EvidenceLines evidence={evidence.slice(0, 1)} />
        {status !== 'met' && (
          <Text variant="labelMedium" style={{ color: colors.primary }}>
            {t('gap.question')}
          </Text>
        )}
      </>
    );
  }

  if (matches.length === 0) {
    return (
      <Section title={t('title')}>
        <Notice tone="neutral" icon="text-search" title={t('empty.title')} message={t('empty.message')}>
          <Button icon="plus" label={t('empty.action')} onPress={edit} />
        </Notice>
      </Section>
    );
  }
  return (
    <Section
      title={t('title')}
      action={<IconAction icon="pencil-outline" label={t('editRequirements')} onPress={edit} />}
    >
      <Panel>
        <MatchSummary {...tally(matches)} />
        {COUNTED.map((status) => (
          <RequirementGroup
            key={status}
            status={status}
            title={t(`groups.${status}`)}
            matches={matches}
            foldTo={ROWS_SHOWN}
            renderDetail={renderDetail}
            onPress={setOpened}
          />
        ))}
        <RequirementGroup
          status="personal"
          title={t('groups.personal')}
          hint={t('personalHint')}
          matches={matches}
          foldTo={1}
        />
      </Panel>
      {opened?.status === 'met' ? (
        <Sheet title={t('evidenceTitle')} onClose={close}>
          <Text variant="bodyLarge">{opened.requirement}</Text>
          <EvidenceLines evidence={opened.evidence} />
        </Sheet>
      ) : (
        opened && <GapSheet requirement={opened.requirement} onClose={close} />
      )}
    </Section>
  );
}
