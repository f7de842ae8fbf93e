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

export function readText(text: string): Reading {
  const trimmed = text.trim();
  return JSON_START.test(trimmed) ? readJsonResume(trimmed) : readPastedText(trimmed);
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
