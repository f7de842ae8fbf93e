import { useEffect, useEffectEvent } from 'react';
import { useForm, type Control, type FieldValues, type Resolver } from 'react-hook-form';

interface Options<Values extends FieldValues, Output> {
  /** As stored. Fields that the user has not typed in follow them. */
  values: Values;
  /** When it changes, the typed fields follow too. */
  revision?: number;
  resolver?: Resolver<Values, unknown, Output>;
  onType: (values: Values) => void;
}

interface LiveForm<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Whether all that is typed could be saved. Shows the errors where not. */
  isSaved: () => Promise<boolean>;
}

/** A form that is saved at each keystroke. */
export function useLiveForm<Values extends FieldValues, Output = Values>({
  values,
  revision = 0,
  resolver,
  onType,
}: Options<Values, Output>): LiveForm<Values, Output> {
  const { control, subscribe, reset, trigger } = useForm<Values, unknown, Output>({
    values,
    resolver,
    mode: 'onTouched',
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepTouched: true },
  });

  const report = useEffectEvent(onType);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (change) => {
          if (change.type === 'change') report(change.values);
        },
      }),
    [subscribe],
  );

  const startAfresh = useEffectEvent(() => reset(values, { keepDirtyValues: false, keepErrors: false }));
  useEffect(() => {
    if (revision > 0) startAfresh();
  }, [revision]);

  return { control, isSaved: () => trigger(undefined, { shouldFocus: true }) };
}
