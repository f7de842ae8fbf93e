import type { z } from 'zod';
import { fileKind } from '../../../src/domain/cvImport/fileKind';
import { readLines } from '../../../src/domain/cvImport/text/readLines';
import type { READ_CV, TextReading } from '../../../src/types/callables/readCv';
import { Refusal } from '../../../src/types/refusal';
import { linesOfPdf } from './pdf/readPdf';
import { linesOfWord } from './word/readWord';

export async function readDocument(bytes: Uint8Array): Promise<TextReading> {
  const kind = fileKind(bytes);
  if (kind !== 'pdf' && kind !== 'word') throw new Refusal('unsupported');
  return readLines(await (kind === 'pdf' ? linesOfPdf(bytes) : linesOfWord(bytes)));
}

export function readCv(_uid: string, { base64 }: z.infer<typeof READ_CV.request>): Promise<TextReading> {
  return readDocument(Buffer.from(base64, 'base64'));
}
