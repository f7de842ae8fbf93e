import { strFromU8 } from 'fflate';
import type { CvReading } from '../../types/callables/readCv';
import { Refusal } from '../../types/refusal';
import { fileKind } from './fileKind';
import { readJsonResume } from './formats/jsonResume';
import { readLinkedInExport } from './formats/linkedIn';
import { readPastedText } from './formats/pastedText';

/** `text` is missing where the source had named fields, which a model could not read better. */
export type Reading = CvReading & { text?: string };

const JSON_START = /^(?:\{|\[\s*[{"\]])/;
const JSON_RESUME_KEY = /"basics": ?\{/;

export function readText(text: string): Reading {
  const trimmed = text.trim();
  if (JSON_START.test(trimmed)) return readJsonResume(trimmed);
  // JSON that is copied from a page or a chat comes with a fence or a line around it.
  if (JSON_RESUME_KEY.test(trimmed))
    return readJsonResume(trimmed.slice(trimmed.indexOf('{'), trimmed.lastIndexOf('}') + 1));
  return readPastedText(trimmed);
}

/** Reads the light formats here. Null for PDF and Word, whose readers are on the server. */
export function readOnDevice(bytes: Uint8Array): Reading | null {
  const kind = fileKind(bytes);
  if (kind === 'linkedIn') return readLinkedInExport(bytes);
  if (kind !== 'text') return null;
  const text = strFromU8(bytes);
  if (text.includes('\uFFFD')) throw new Refusal('not_utf8');
  return readText(text);
}
