import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { pastedJobForm, type PastedJob, type PastedJobValues } from '../domain/postings/jobForm';
import { newJob } from '../domain/postings/newJob';
import { readAd, type AdReading } from '../domain/postings/readAd';
import type { AddedJob } from '../types/callables/importJob';
import { LIMITS } from '../types/limits';
import { useToday } from './useToday';
import { useUserData } from './useUserData';

export interface PastedJobEntry {
  form: UseFormReturn<PastedJobValues, unknown, PastedJob>;
  /** What the last paste showed. */
  reading: AdReading | null;
  setText: (text: string) => void;
  save: () => void;
}

/** A change of more characters than this is a paste. Reading on each keystroke would slow typing. */
const LONGEST_TYPED_CHANGE = 30;

export function usePastedJob(onAdded: (added: AddedJob) => void): PastedJobEntry {
  const data = useUserData();
  const today = useToday();
  const [reading, setReading] = useState<AdReading | null>(null);
  const form = useForm({
    resolver: zodResolver(pastedJobForm),
    defaultValues: { text: '', title: '', company: '', sourceUrl: '' },
  });

  function setText(text: string): void {
    const before = form.getValues();
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue('text', text, options);
    const isSameAd =
      text.slice(0, LONGEST_TYPED_CHANGE) === before.text.slice(0, LONGEST_TYPED_CHANGE) ||
      text.slice(-LONGEST_TYPED_CHANGE) === before.text.slice(-LONGEST_TYPED_CHANGE);
    if (
      Math.abs(text.length - before.text.length) <= LONGEST_TYPED_CHANGE &&
      (isSameAd || text.length < LIMITS.adMin)
    )
      return;
    const next = readAd(text.slice(0, LIMITS.ad), today);
    for (const name of ['title', 'company'] as const) {
      const typedByUser = before[name] !== '' && before[name] !== reading?.[name];
      if (!typedByUser) form.setValue(name, next[name], options);
    }
    setReading(text ? next : null);
  }

  async function store(pasted: PastedJob): Promise<void> {
    const job = newJob(
      { ...readAd(pasted.text, today), ...pasted },
      { id: randomUUID(), userId: data.uid, now: Date.now() },
    );
    const existing = data.list('jobs').find(({ textHash }) => textHash === job.textHash);
    if (!existing) await data.save('jobs', job);
    onAdded({ job: existing ?? job, duplicate: !!existing });
  }

  return { form, reading, setText, save: () => form.handleSubmit(store)() };
}
