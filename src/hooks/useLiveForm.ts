import { useEffect, useEffectEvent, useRef } from 'react';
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
  /** Resolves to whether all that is typed is saved, and shows the errors where not. */
  finish: () => Promise<boolean>;
}

/** A form that is saved at each keystroke. */
export function useLiveForm<Values extends FieldValues, Output = Values>({
  values,
  revision = 0,
  resolver,
  onType,
}: Options<Values, Output>): LiveForm<Values, Output> {
  const { control, subscribe, reset, trigger, getValues } = useForm<Values, unknown, Output>({
    values,
    resolver,
    mode: 'onTouched',
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepTouched: true },
  });

  const hasTyped = useRef(false);
  const report = useEffectEvent((typed: Values) => {
    hasTyped.current = true;
    onType(typed);
  });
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

  const startAfresh = useEffectEvent(() => {
    hasTyped.current = false;
    reset(values, { keepDirtyValues: false, keepErrors: false });
  });
  useEffect(() => {
    if (revision > 0) startAfresh();
  }, [revision]);

  function finish(): Promise<boolean> {
    // Another device's version may have replaced the typed fields since the last keystroke.
    if (hasTyped.current) onType(getValues());
    return trigger(undefined, { shouldFocus: true });
  }

  return { control, finish };
}
