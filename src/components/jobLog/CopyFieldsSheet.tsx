import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { LOG_FIELDS, logFields, type LogField } from '../../domain/jobLog/fields';
import { layout } from '../../styles/metrics';
import type { JobPosting } from '../../types/job';
import { Hint } from '../shared/Hint';
import { IconAction } from '../shared/IconAction';
import { Sheet } from '../shared/Sheet';
import { Tag } from '../shared/Tag';

export function CopyFieldsSheet({ job, onClose }: { job: JobPosting; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const [copied, setCopied] = useState<LogField | null>(null);
  const values = logFields(job);

  async function copy(field: LogField): Promise<void> {
    setCopied((await setStringAsync(values[field])) ? field : null);
  }

  return (
    <Sheet title={t('log.copyTitle')} onClose={onClose}>
      {LOG_FIELDS.filter((field) => values[field]).map((field) => (
        <View key={field} aria-live="polite" style={layout.row}>
          <View style={layout.fill}>
            <Hint>{t(`log.fields.${field}`)}</Hint>
            <Text selectable variant="bodyLarge" numberOfLines={3}>
              {values[field]}
            </Text>
          </View>
          <View>{copied === field && <Tag tone="success" icon="check" label={t('common:copied')} />}</View>
          <IconAction
            icon="content-copy"
            label={t('log.copy', { field: t(`log.fields.${field}`) })}
            onPress={() => copy(field)}
          />
        </View>
      ))}
    </Sheet>
  );
}
