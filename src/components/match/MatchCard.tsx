import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { tally } from '../../domain/matching/tally';
import { useMatch } from '../../hooks/useMatch';
import { layout } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import type { JobPosting } from '../../types/job';
import { Button } from '../shared/Button';
import { IconAction } from '../shared/IconAction';
import { Meter } from '../shared/Meter';
import { Notice } from '../shared/Notice';
import { Panel } from '../shared/Panel';
import { Section } from '../shared/Section';
import { EvidenceLines } from './EvidenceLines';
import { GapSheet } from './GapSheet';
import { RequirementGroup } from './RequirementGroup';
import { FIT_LOOKS } from './tones';

export function MatchCard({ job }: { job: Pick<JobPosting, 'id' | 'requirements'> }): ReactElement {
  const { t } = useTranslation('match');
  const { colors, tones } = useAppTheme();
  const matches = useMatch(job.requirements);
  const [gap, setGap] = useState<string | null>(null);
  const { met, total, fit } = tally(matches);
  const { tone, icon } = FIT_LOOKS[fit];
  const edit = (): void => router.push({ pathname: '/job/edit', params: { id: job.id } });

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
        <View style={layout.row}>
          <Text variant="titleSmall" style={layout.fill}>
            {t(total > 0 ? 'metLabel' : 'nothingToCount')}
          </Text>
          {total > 0 && (
            <Text variant="headlineSmall" style={{ color: tones[tone].ink }}>
              {t('count', { met, total })}
            </Text>
          )}
        </View>
        {total > 0 && (
          <>
            <Meter value={met / total} label={t('metLabel')} tone={tone} />
            <Notice tone={tone} icon={icon} title={t(`fit.${fit}.title`)} message={t(`fit.${fit}.message`)} />
          </>
        )}
        <RequirementGroup
          status="met"
          title={t('groups.met')}
          matches={matches}
          renderDetail={({ evidence }) => <EvidenceLines evidence={evidence} />}
        />
        {(['partial', 'missing'] as const).map((status) => (
          <RequirementGroup
            key={status}
            status={status}
            title={t(`groups.${status}`)}
            matches={matches}
            onPress={({ requirement }) => setGap(requirement)}
            renderDetail={({ evidence }) => (
              <>
                <EvidenceLines evidence={evidence} />
                <Text variant="labelMedium" style={{ color: colors.primary }}>
                  {t('gap.question')}
                </Text>
              </>
            )}
          />
        ))}
        <RequirementGroup
          status="personal"
          title={t('groups.personal')}
          hint={t('personalHint')}
          matches={matches}
        />
      </Panel>
      {gap !== null && <GapSheet requirement={gap} onClose={() => setGap(null)} />}
    </Section>
  );
}
