import type { CollectionName, RecordOf } from '../../src/types/collections';
import type { LetterContent } from '../../src/types/content';

export const LETTER: LetterContent = {
  type: 'letter',
  contact: { fullName: 'Ida Holm', email: '', phone: '', location: '' },
  target: { title: 'Bager', company: 'Brød & Co', contactPerson: null },
  date: '2027-01-07',
  headline: 'Ansøgning',
  body: 'Kære Brød & Co',
  lines: [],
  sources: [],
  omissions: [],
};

/** One record for each collection, with every field that its schema has. The document is a fresh order. */
export function samplesOf(uid: string): { [Name in CollectionName]: Required<RecordOf<Name>> } {
  const single = { id: uid, userId: uid, updatedAt: 100 };
  const part = { id: 'one', profileId: uid, updatedAt: 100 };
  const owned = { id: 'one', userId: uid, createdAt: 100, updatedAt: 100 };
  const period = { startDate: '2019-08', endDate: '2021' };
  return {
    profile: {
      ...single,
      fullName: 'Ida Holm',
      email: 'ida@example.com',
      phone: '12 34 56 78',
      location: 'Århus',
      headline: 'Bager',
      summary: 'Bager med svendebrev.',
      writingSample: 'Jeg står gerne tidligt op.',
      photo: 'data:image/jpeg;base64,AAAA',
    },
    experience: {
      ...part,
      ...period,
      role: 'Bager',
      employer: 'Ovnen',
      description: '',
      achievements: ['Surdej'],
    },
    education: { ...part, ...period, institution: 'Teknisk skole', degree: 'Bager' },
    profileItems: {
      ...part,
      kind: 'link',
      label: 'Blog',
      detail: 'Om brød',
      url: 'example.com',
      position: 1.5,
    },
    jobs: {
      ...owned,
      title: 'Bager',
      company: 'Brød & Co',
      sourceUrl: 'https://example.com/job',
      rawText: 'Vi søger en bager.',
      textHash: 'abc',
      requirements: ['Svendebrev'],
      status: 'applied',
      deadline: '2027-02-01',
      contactPerson: 'Bo Berg',
      notes: 'Ring mandag',
      timeline: [{ status: 'applied', at: 100 }],
    },
    documents: {
      ...owned,
      jobId: 'job',
      type: 'letter',
      language: 'da',
      positioning: 'same_level',
      sections: ['summary'],
      theme: 'classic',
      state: 'generating',
      content: null,
      pdfKey: null,
      progress: null,
      failure: null,
      fileName: 'Ansøgning.pdf',
      showPhoto: false,
    },
    consent: { ...single, aiGrantedAt: 90, aiWithdrawnAt: 50 },
    settings: {
      ...single,
      appLanguage: 'da',
      lastSections: ['skills'],
      lastTheme: 'modern',
      appearance: 'dark',
    },
    ledger: {
      id: 'one',
      userId: uid,
      delta: 10,
      reason: 'purchase',
      documentId: null,
      storeTransactionId: 'apple:1',
      createdAt: 100,
    },
    importLog: { id: '2027-01-07', userId: uid, day: '2027-01-07', count: 0 },
  };
}
