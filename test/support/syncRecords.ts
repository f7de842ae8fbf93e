import { answerConsent } from '../../src/domain/consentAnswer';
import type { UserData } from '../../src/services/sync/userData';
import type { LetterContent } from '../../src/types/content';
import type { TailoredDocument } from '../../src/types/document';
import type { JobPosting } from '../../src/types/job';

export const UID = 'user1';

export function job(id: string, fields: Partial<JobPosting> = {}): JobPosting {
  return {
    id,
    userId: UID,
    title: 'Sygeplejerske',
    company: 'Ravnsø Sygehus',
    rawText: `The ad of ${id}`,
    textHash: id,
    requirements: [],
    status: 'saved',
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}

export function letterContent(body: string): LetterContent {
  return {
    type: 'letter',
    contact: { fullName: 'Mette Sø', email: '', phone: '', location: '' },
    target: { title: 'Sygeplejerske', company: 'Ravnsø Sygehus', contactPerson: null },
    sources: [],
    omissions: [],
    date: '2027-01-07',
    headline: 'Ansøgning',
    body,
    lines: [],
  };
}

export function letter(id: string, jobId: string, fields: Partial<TailoredDocument> = {}): TailoredDocument {
  return {
    id,
    userId: UID,
    jobId,
    type: 'letter',
    language: 'da',
    positioning: 'same_level',
    sections: [],
    theme: 'classic',
    content: letterContent(`The body of ${id}`),
    state: 'draft',
    fileName: 'Ansøgning.pdf',
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}

export function saveConsent({ uid, get, save }: UserData, granted: boolean, now: number) {
  return save('consent', { id: uid, userId: uid, ...answerConsent(get('consent', uid), granted, now) });
}
