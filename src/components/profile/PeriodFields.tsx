import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../shared/DateField';

interface PeriodValues {
  startDate: string;
  endDate: string;
}

export function PeriodFields<Values extends PeriodValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <DateField
        control={control}
        name={'startDate' as FieldPath<Values>}
        precision="month"
        label={t('period.start')}
        hint={t('period.startHint')}
      />
      <DateField
        control={control}
        name={'endDate' as FieldPath<Values>}
        precision="month"
        label={t('period.end')}
        hint={t('period.endHint')}
      />
    </>
  );
}
