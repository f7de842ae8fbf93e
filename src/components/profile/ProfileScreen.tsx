import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { formatPeriod } from '../../domain/dates/format';
import { hasMaterial } from '../../domain/profile/material';
import { useLanguage } from '../../hooks/useLanguage';
import { useFullProfile } from '../../hooks/useProfile';
import { SECTION_KEYS } from '../../types/choices';
import { ITEM_KINDS } from '../../types/profile';
import { ExportProfileRow } from '../cvImport/ExportProfileRow';
import { AfterPaint } from '../shared/AfterPaint';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Notice } from '../shared/Notice';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Screen } from '../shared/Screen';
import { Section } from '../shared/Section';
import { EntryList } from './EntryList';
import { Guidance } from './Guidance';
import { openProfilePart } from './openProfilePart';

function importCv(): void {
  router.navigate('/profile/import');
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const language = useLanguage();
  const full = useFullProfile();
  const { profile, experience, education, items } = full;
  const started = hasMaterial(full, SECTION_KEYS);
  return (
    <Screen tab title={t('common:tabs.profile')}>
      {!started && (
        <Notice icon="file-upload-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button mode="filled" label={t('importTitle')} onPress={importCv} />
        </Notice>
      )}
      <Section title={t('common:sections.contact')}>
        <Panel flush>
          <Row
            icon={profile.fullName ? undefined : 'plus'}
            title={profile.fullName || t('contact.empty')}
            description={[profile.email, profile.phone, profile.location].filter(Boolean).join('\n')}
            onPress={() => openProfilePart('contact')}
          />
        </Panel>
      </Section>
      {started && <Guidance full={full} />}
      <Section title={t('common:sections.summary')}>
        <Panel flush>
          <Row
            icon={profile.headline || profile.summary ? undefined : 'plus'}
            title={profile.headline || t(profile.summary ? 'summary.summary' : 'summary.empty')}
            onPress={() => openProfilePart('summary')}
          >
            {profile.summary ? <Hint numberOfLines={4}>{profile.summary}</Hint> : null}
          </Row>
        </Panel>
      </Section>
      <EntryList
        part="experience"
        title={t('common:sections.experience')}
        invitation={t('experience.empty')}
        entries={experience.map((job) => ({
          id: job.id,
          title: job.role,
          details: [job.employer, formatPeriod(job, language)],
        }))}
      />
      <AfterPaint>
        <EntryList
          part="education"
          title={t('common:sections.education')}
          invitation={t('education.empty')}
          entries={education.map((entry) => ({
            id: entry.id,
            title: entry.degree,
            details: [entry.institution, formatPeriod(entry, language)],
          }))}
        />
        {ITEM_KINDS.map((kind) => (
          <EntryList
            key={kind}
            part={kind}
            title={t(`common:sections.${kind}s`)}
            invitation={t(`items.${kind}.empty`)}
            entries={items
              .filter((item) => item.kind === kind)
              .map(({ id, label, detail, url }) => ({ id, title: label, details: [detail, url] }))}
          />
        ))}
        {started && (
          <Panel flush>
            <Row
              icon="file-upload-outline"
              title={t('importTitle')}
              description={t('importHint')}
              onPress={importCv}
            />
            <Divider />
            <ExportProfileRow />
          </Panel>
        )}
      </AfterPaint>
    </Screen>
  );
}
