import { readFile } from 'node:fs/promises';
import { readDocument } from '../../functions/src/cv/readCv';
import { readOnDevice } from '../../src/domain/cvImport/readOnDevice';
import type { ProfileDraft } from '../../src/types/profile';
import { Refusal } from '../../src/types/refusal';

export async function answer({ file }: { file: string }): Promise<ProfileDraft | { error: string }> {
  const bytes = await readFile(file);
  try {
    return (readOnDevice(bytes) ?? (await readDocument(bytes))).draft;
  } catch (error) {
    if (error instanceof Refusal) return { error: error.reason };
    throw error;
  }
}
