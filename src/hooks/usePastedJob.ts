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
  save: (onAdded: (added: AddedJob) => void) => void;
}

const LONGEST_TYPED_CHANGE = 30;

/** The ad is read when it is pasted. Reading it on each keystroke would slow typing. */
function isTyping(before: string, after: string): boolean {
  const keepsAnEnd =
    after.startsWith(before.slice(0, LONGEST_TYPED_CHANGE)) ||
    after.endsWith(before.slice(-LONGEST_TYPED_CHANGE));
  return keepsAnEnd && Math.abs(after.length - before.length) <= LONGEST_TYPED_CHANGE;
}

export function usePastedJob(): PastedJobEntry {
  const data = useUserData();
  const today = useToday();
  const [reading, setReading] = useState<AdReading | null>(null);
  const form = useForm({
    resolver: zodResolver(pastedJobForm),
    defaultValues: { text: '', title: '', company: '', sourceUrl: '' },
  });

  function setField(name: keyof PastedJobValues, value: string): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
  }

  function setText(text: string): void {
    const before = form.getValues();
    setField('text', text);
    if (isTyping(before.text, text)) return;
    const next = readAd(text.slice(0, LIMITS.ad), today);
    for (const name of ['title', 'company'] as const) {
      const typedByUser = before[name] !== '' && before[name] !== reading?.[name];
      if (!typedByUser) setField(name, next[name]);
    }
    setReading(text ? next : null);
  }

  async function store(pasted: PastedJob): Promise<AddedJob> {
    const job = newJob(
      { ...readAd(pasted.text, today), ...pasted },
      { id: randomUUID(), userId: data.uid, now: Date.now() },
    );
    const existing = data.list('jobs').find(({ textHash }) => textHash === job.textHash);
    if (!existing) await data.save('jobs', job);
    return { job: existing ?? job, duplicate: !!existing };
  }

  return {
    form,
    reading,
    setText,
    save: (onAdded) => form.handleSubmit((pasted) => store(pasted).then(onAdded))(),
  };
}
