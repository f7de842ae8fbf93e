import { localUrl } from '../../dev/addresses';
import { CASES, type CaseName } from '../../dev/model/replays/cases/cases';
import { faithfulReplies } from '../../dev/model/replays/replies';
import type { Cue, ModelRequest } from '../../dev/model/script';

// Each helper acts only on requests that hold `marker`, so tests can share the stand-in.
// Every request of a generation holds the job's company and title.

/** Replaces the marker's cues. With none, the stand-in answers by rule again. */
export async function scriptModel(marker: string, cues: Cue[], url = localUrl('model')): Promise<void> {
  const response = await fetch(`${url}/script`, { method: 'PUT', body: JSON.stringify({ marker, cues }) });
  if (!response.ok) throw new Error(`The stand-in model refused the script: ${response.status}`);
}

/** Fails every call until the returned function is called. A 400 fails at once; a 429 or 5xx is retried for 5 s. */
export async function failModel(marker: string, status = 400): Promise<() => Promise<void>> {
  await scriptModel(marker, [{ status }]);
  return () => scriptModel(marker, []);
}

/** Holds every call, or those of one task, until the returned function is called. They are then answered. */
export async function stallModel(marker: string, task?: string): Promise<() => Promise<void>> {
  await scriptModel(marker, [{ task, stall: 'headers' }]);
  return () => scriptModel(marker, []);
}

export async function modelRequests(marker: string, url = localUrl('model')): Promise<ModelRequest[]> {
  const response = await fetch(`${url}/requests?${new URLSearchParams({ marker })}`);
  return (await response.json()) as ModelRequest[];
}

/**
 * Makes the shared stand-in give a case's model-written replies, for its CV and its letter.
 * Returns the profile and the job to create the user with. All sections must be on.
 */
export async function replayModel(name: CaseName) {
  const { profile, ad } = CASES[name];
  await scriptModel(ad.company, faithfulReplies(name));
  return { profile, job: { title: ad.title, company: ad.company, text: ad.text } };
}
