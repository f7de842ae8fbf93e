import { randomUUID } from 'node:crypto';
import { storeRecords } from '../../dev/logins/createUser';
import { documentFileName } from '../../src/domain/pages/fileName';
import { SECTION_KEYS } from '../../src/types/choices';
import type { DocumentContent } from '../../src/types/content';
import type { TailoredDocument } from '../../src/types/document';

export { sampleCv, sampleLetter } from '../../dev/printer/sampleDocuments';

/** Stores a finished draft as the server would, without a generation. */
export async function storeDraft(
  uid: string,
  jobId: string,
  content: DocumentContent,
  overrides: Partial<TailoredDocument> = {},
): Promise<TailoredDocument> {
  const { type, target } = content;
  const { language = 'en', createdAt = Date.now() } = overrides;
  const document: TailoredDocument = {
    id: randomUUID(),
    userId: uid,
    jobId,
    type,
    language,
    positioning: 'same_level',
    sections: [...SECTION_KEYS],
    theme: 'classic',
    content,
    state: 'draft',
    fileName: documentFileName({ type, language }, target),
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
  await storeRecords(uid, 'documents', [document]);
  return document;
}
