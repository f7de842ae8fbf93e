import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, type Control, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';

interface Props<Values extends FieldValues, Output> {
  title: string;
  schema: z.ZodType<Output, Values>;
  values: NoInfer<Values>;
  onDone: (output: Output) => void;
  onClose: () => void;
  children: (control: Control<Values, unknown, Output>) => ReactNode;
}

/** Only Cancel drops what was typed. Closing the sheet in any other way keeps it. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  schema,
  values,
  onDone,
  onClose,
  children,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Values>,
  });
  const finish = handleSubmit((output) => {
    onDone(output);
    onClose();
  });
  const footer = (
    <>
      <Button label={t('cancel')} onPress={onClose} />
      <Button grow mode="filled" label={t('done')} onPress={finish} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={formState.isDirty ? () => finish() : onClose}>
      {children(control)}
    </Sheet>
  );
}
