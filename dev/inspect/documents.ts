import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { createModel, type Model } from '../../functions/src/model/client';
import { optionalSetting, requireSettings } from '../../functions/src/shared/settings';
import { writeDocument } from '../../functions/src/tailoring/writeDocument';
import { dayKey } from '../../src/domain/dates/format';
import { GENERATION_DEADLINE_MS } from '../../src/domain/generation/state';
import { readAd } from '../../src/domain/postings/readAd';
import { SECTION_KEYS, type Choices } from '../../src/types/choices';
import type { DocumentContent } from '../../src/types/content';
import type { ProfileDraft } from '../../src/types/profile';
import { Refusal } from '../../src/types/refusal';
import { DEV_SETTINGS } from '../functions/settings';
import { createProfileFromDraft } from '../logins/createProfileFromDraft';
import { startModelServer } from '../model/server';
import { chromiumPrinter } from '../printer/chromiumPrinter';
import { printManuscript } from '../printer/printManuscript';
import type { LocalServer } from '../serve';

interface Question extends Omit<Choices, 'sections'> {
  profile: ProfileDraft;
  job: { title: string; company: string; text: string };
  out: string;
}

const printer = chromiumPrinter();
let standIn: LocalServer | undefined;

async function chooseModel(): Promise<Model> {
  if (!optionalSetting('MODEL_URL')) standIn ??= await startModelServer(0);
  const settings = standIn
    ? { ...DEV_SETTINGS, MODEL_URL: standIn.url }
    : requireSettings('MODEL_URL', 'MODEL_KEY', 'MODEL_NAME');
  return createModel({ url: settings.MODEL_URL, key: settings.MODEL_KEY, name: settings.MODEL_NAME });
}

export async function answer({
  profile,
  job,
  out,
  ...choices
}: Question): Promise<{ content: DocumentContent } | { error: string }> {
  const now = Date.now();
  const today = dayKey(now);
  const { requirements, contactPerson } = readAd(job.text, today);
  try {
    const content = await writeDocument(
      {
        profile: createProfileFromDraft(profile, 'inspect', randomUUID, now),
        job: { title: job.title, company: job.company, rawText: job.text, requirements, contactPerson },
        choices: { ...choices, sections: [...SECTION_KEYS] },
        today,
      },
      { model: await chooseModel(), signal: AbortSignal.timeout(GENERATION_DEADLINE_MS) },
    );
    await writeFile(out, await printManuscript({ ...choices, content }, printer));
    return { content };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}

export async function close(): Promise<void> {
  await Promise.all([printer.close(), standIn?.close()]);
}
