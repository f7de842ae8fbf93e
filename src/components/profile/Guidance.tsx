import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { adviceFor, type GeneralTopic } from '../../domain/profile/guidance';
import { useLapelTheme } from '../../styles/theme';
import type { FullProfile } from '../../types/profile';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Section } from '../shared/Section';
import { openProfilePart, type ProfilePart } from './openProfilePart';

const PARTS: Record<GeneralTopic, ProfilePart> = {
  contact: 'contact',
  experience: 'experience',
  summary: 'summary',
  skills: 'skill',
  education: 'education',
  languages: 'language',
  writingSample: 'summary',
};

export function Guidance({ full }: { full: FullProfile }): ReactElement | null {
  const { t } = useTranslation('profile');
  const { colors } = useLapelTheme();
  const advice = adviceFor(full);
  if (advice.length === 0) return null;
  return (
    <Section title={t('advice.title')}>
      <Panel flush style={{ backgroundColor: colors.elevation.level1 }}>
        {advice.map(({ topic, entry }) => (
          <Row
            key={`${topic} ${entry?.id}`}
            icon="lightbulb-on-outline"
            title={t(`advice.${topic}`, { employer: entry?.employer })}
            onPress={() => (entry ? openProfilePart('experience', entry.id) : openProfilePart(PARTS[topic]))}
          />
        ))}
      </Panel>
    </Section>
  );
}
