import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';
import { applicationOf } from '../../domain/board/status';
import { formatDay } from '../../domain/dates/format';
import { useLanguage } from '../../hooks/useLanguage';
import { layout } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import type { JobPosting, StatusChange } from '../../types/job';
import { STATUS_LOOK } from '../board/statusLook';
import { Hint } from '../shared/Hint';
import { IconAction } from '../shared/IconAction';
import { Panel } from '../shared/Panel';
import { Section } from '../shared/Section';
import { AppliedDaySheet } from './AppliedDaySheet';

export function Timeline({ job }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('jobs');
  const language = useLanguage();
  const { tones } = useLapelTheme();
  const [correcting, setCorrecting] = useState(false);
  const sent = applicationOf(job);
  const changes: StatusChange[] = [{ status: 'saved', at: job.createdAt }, ...(job.timeline ?? [])];
  return (
    <Section title={t('detail.timeline')}>
      <Panel>
        {changes.map((change, index) => {
          const { icon, tone } = STATUS_LOOK[change.status];
          return (
            <View key={index} style={[layout.row, layout.stack]}>
              <Avatar.Icon
                icon={icon}
                size={32}
                color={tones[tone].ink}
                style={{ backgroundColor: tones[tone].ground }}
              />
              <View style={layout.fill}>
                <Text variant="titleSmall">
                  {t(index === 0 ? 'detail.added' : `status.${change.status}`)}
                </Text>
                <Hint>{formatDay(change.at, language)}</Hint>
              </View>
              {change === sent && (
                <IconAction
                  icon="calendar-edit"
                  label={t('detail.changeDay')}
                  onPress={() => setCorrecting(true)}
                />
              )}
            </View>
          );
        })}
      </Panel>
      {correcting && sent && (
        <AppliedDaySheet job={job} appliedAt={sent.at} onClose={() => setCorrecting(false)} />
      )}
    </Section>
  );
}
