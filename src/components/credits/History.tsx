import { orderBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { Section } from '../shared/Section';
import { HistoryRow } from './HistoryRow';

const ENTRIES_PER_PAGE = 15;

export function History(): ReactElement {
  const { t } = useTranslation('credits');
  const ledger = useRecords('ledger');
  const [limit, setLimit] = useState(ENTRIES_PER_PAGE);
  const entries = orderBy(ledger, ['createdAt'], ['desc']).slice(0, limit);
  return (
    <Section title={t('history.title')}>
      {entries.length === 0 ? (
        <Hint>{t('history.empty')}</Hint>
      ) : (
        <Panel flush>
          <View role="list">
            {entries.map((entry, index) => (
              <View key={entry.id} role="listitem">
                {index > 0 && <Divider />}
                <HistoryRow entry={entry} />
              </View>
            ))}
          </View>
        </Panel>
      )}
      {ledger.length > limit && (
        <Button mode="text" label={t('history.more')} onPress={() => setLimit(limit + ENTRIES_PER_PAGE)} />
      )}
    </Section>
  );
}
