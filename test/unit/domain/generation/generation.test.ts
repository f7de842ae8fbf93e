import { describe, expect, test } from 'vitest';
import { generationBlockers } from '../../../../src/domain/generation/blockers';
import { newDocument } from '../../../../src/domain/generation/newDocument';
import { partsUnderWay, shareDone } from '../../../../src/domain/generation/progress';
import { isEmptySection, toggleSection } from '../../../../src/domain/generation/sections';
import {
  GENERATION_DEADLINE_MS,
  isAbandoned,
  mayStillCall,
  shownState,
} from '../../../../src/domain/generation/state';
import { blankProfile } from '../../../../src/domain/profile/fullProfile';
import { SECTION_KEYS } from '../../../../src/types/choices';
import { documentSchema } from '../../../../src/types/document';
import { CV, PROFILE } from '../editing/samples';

const EMPTY = { profile: blankProfile('tom'), experience: [], education: [], items: [] };

describe('a document left generating', () => {
  const document = { state: 'generating', createdAt: 0, progress: { summary: 'writing' } } as const;

  test('shows as failed in the end, unlike a finished one', () => {
    expect(shownState(document, 600_000)).toBe('failed');
    expect(isAbandoned(document, 600_000)).toBe(true);
    expect(shownState({ ...document, state: 'draft' }, 600_000)).toBe('draft');
  });

  test('is not given up while any call that the app may make could still finish it', () => {
    let lastCall = 0;
    while (mayStillCall(document, lastCall + 1_000)) lastCall += 1_000;
    expect(isAbandoned({ createdAt: 0 }, lastCall + 10_000)).toBe(false);
    expect(isAbandoned(document, lastCall + 10_000 + GENERATION_DEADLINE_MS)).toBe(false);
    expect(shownState(document, lastCall + 10_000 + GENERATION_DEADLINE_MS)).toBe('generating');
  });

  test('is given up sooner where the server never began', () => {
    expect(isAbandoned({ createdAt: 0 }, 60_000)).toBe(true);
    expect(isAbandoned(document, 60_000)).toBe(false);
  });
});

test.each([
  [[], {}],
  [['no_credits'], { balance: 0.4 }],
  [['no_sections'], { sections: ['contact', 'interests'] }],
  [['incomplete_job'], { job: { title: 'Chef', company: '' } }],
  [['no_name'], { profile: { ...PROFILE, profile: { ...PROFILE.profile, fullName: ' ' } } }],
  [
    ['offline', 'empty_profile', 'no_consent', 'no_credits'],
    { profile: EMPTY, online: false, consented: false, balance: 0 },
  ],
])('blockers: %j', (blockers, circumstances) => {
  const job = { title: 'Chef', company: 'Søby Kro' };
  const ready = {
    profile: PROFILE,
    job,
    sections: SECTION_KEYS,
    consented: true,
    balance: 0.5,
    online: true,
  };
  expect(generationBlockers({ ...ready, ...circumstances })).toEqual(blockers);
});

test('a document ordered from an earlier one takes its choices and nothing of its result', () => {
  const job = { id: 'job', userId: 'tom', title: 'Kok', company: 'Søby Kro' };
  const choices = {
    type: 'cv',
    language: 'da',
    positioning: 'step_up',
    sections: ['skills'],
    theme: 'modern',
    showPhoto: true,
  };
  const earlier = {
    ...choices,
    id: 'old',
    state: 'exported',
    content: CV,
    pdfKey: 'old.pdf',
    failure: 'timeout',
  };
  expect(documentSchema.parse(newDocument(job, earlier, 'new', 5))).toEqual({
    ...choices,
    id: 'new',
    userId: 'tom',
    jobId: 'job',
    state: 'generating',
    content: null,
    fileName: 'CV – Søby Kro – Kok.pdf',
    createdAt: 5,
    updatedAt: 5,
  });
});

test('progress keeps its order and rises with each stage', () => {
  expect(partsUnderWay({ skills: 'done', summary: 'checking' }).map(({ part }) => part)).toEqual([
    'summary',
    'skills',
  ]);
  const shares = [undefined, 'writing', 'checking', 'mending', 'done'].map((letter) => shareDone({ letter }));
  expect(shares).toEqual([...new Set(shares)].sort());
  expect([shares[0], shares.at(-1)]).toEqual([0, 1]);
});

test('sections toggle in their fixed order, and say when they would be empty', () => {
  expect(toggleSection(['skills'], 'contact')).toEqual(['contact', 'skills']);
  expect(toggleSection(['contact', 'skills'], 'contact')).toEqual(['skills']);
  expect(SECTION_KEYS.filter((section) => isEmptySection(PROFILE, section))).toEqual([]);
  expect(SECTION_KEYS.filter((section) => !isEmptySection(EMPTY, section))).toEqual([
    'summary',
    'motivation',
  ]);
});
