import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import type { JobPosting } from '../../types/job';
import { Button } from '../shared/Button';
import { Panel } from '../shared/Panel';
import { Section } from '../shared/Section';

const OPENING_LENGTH = 420;

export function AdText({ job: { rawText, sourceUrl } }: { job: JobPosting }): ReactElement {
  const { t } = useTranslation('jobs');
  const [whole, setWhole] = useState(false);
  const long = rawText.length > OPENING_LENGTH * 1.5;
  const link = sourceUrl && /^https?:\/\//i.test(sourceUrl) ? sourceUrl : null;
  return (
    <Section
      title={t('detail.ad')}
      action={
        link && (
          <Button mode="text" icon="open-in-new" label={t('detail.openAd')} onPress={() => openURL(link)} />
        )
      }
    >
      <Panel>
        <Text selectable variant="bodyMedium">
          {whole || !long ? rawText : `${rawText.slice(0, OPENING_LENGTH).replace(/\s+\S*$/, '')} …`}
        </Text>
        {long && (
          <Button
            mode="text"
            icon={whole ? 'chevron-up' : 'chevron-down'}
            label={t(whole ? 'detail.showLess' : 'detail.showAll')}
            onPress={() => setWhole(!whole)}
          />
        )}
      </Panel>
    </Section>
  );
}
