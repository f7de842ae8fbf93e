import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../domain/dates/format';
import {
  LOG_PRESETS,
  presetRange,
  rangeForm,
  type DayRange,
  type LogPreset,
} from '../../domain/jobLog/applications';
import { useLanguage } from '../../hooks/useLanguage';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { DateField } from '../shared/DateField';
import { Sheet } from '../shared/Sheet';

export interface ChosenRange extends DayRange {
  preset?: LogPreset;
}

interface Props {
  today: string;
  range: ChosenRange;
  onChange: (range: ChosenRange) => void;
}

function RangeSheet({ today, range, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const language = useLanguage();
  const defaultValues = { from: formatDay(range.from, language), to: formatDay(range.to, language) };
  const { control, handleSubmit } = useForm({ resolver: zodResolver(rangeForm(today)), defaultValues });
  const apply = handleSubmit((typed) => {
    onChange(typed);
    onClose();
  });
  return (
    <Sheet
      title={t('log.custom')}
      onClose={onClose}
      footer={<Button grow mode="filled" label={t('common:done')} onPress={apply} />}
    >
      <DateField control={control} name="from" precision="day" label={t('log.from')} />
      <DateField control={control} name="to" precision="day" label={t('log.to')} />
    </Sheet>
  );
}

export function RangePicker(props: Props): ReactElement {
  const { t } = useTranslation('jobs');
  const { today, range, onChange } = props;
  const [typing, setTyping] = useState(false);
  return (
    <View style={layout.wrapRow}>
      {LOG_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`log.presets.${preset}`)}
          selected={preset === range.preset}
          onPress={() => onChange({ preset, ...presetRange(preset, today) })}
        />
      ))}
      <Chip label={t('log.custom')} selected={!range.preset} onPress={() => setTyping(true)} />
      {typing && <RangeSheet {...props} onClose={() => setTyping(false)} />}
    </View>
  );
}
