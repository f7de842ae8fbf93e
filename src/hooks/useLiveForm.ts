import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';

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

/** A form of text fields that is saved at each keystroke. */
export function useLiveForm<Values extends FieldValues, Output = Values>({
  values,
  revision = 0,
  resolver,
  onType,
}: Options<Values, Output>): LiveForm<Values, Output> {
  const { control, subscribe, trigger, getValues, setValue, clearErrors } = useForm<Values, unknown, Output>({
    defaultValues: values as DefaultValues<Values>,
    resolver,
    mode: 'onTouched',
  });
  const typedFields = useRef(new Set<string>());

  const report = useEffectEvent(onType);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, name, values: typed }) => {
          if (type !== 'change' || !name) return;
          typedFields.current.add(name);
          report(typed);
        },
      }),
    [subscribe],
  );

  useEffect(() => {
    if (revision === 0) return;
    typedFields.current.clear();
    clearErrors();
  }, [revision, clearErrors]);

  // The form's own `values` option would reset, and so render, every field at each keystroke.
  useEffect(() => {
    for (const name of Object.keys(values) as FieldPath<Values>[]) {
      if (!typedFields.current.has(name) && getValues(name) !== values[name]) setValue(name, values[name]);
    }
  }, [values, revision, getValues, setValue]);

  async function finish(): Promise<boolean> {
    if (typedFields.current.size === 0) return true;
    // Another device's version may have replaced the typed fields since the last keystroke.
    onType(getValues());
    return trigger(undefined, { shouldFocus: true });
  }

  return { control, finish };
}
