import { describe, expect, it } from 'vitest';
import { createProfileFromDraft } from '../../../../dev/logins/createProfileFromDraft';
import { SAMPLE_PROFILES } from '../../../../dev/logins/profiles';
import {
  changesTo,
  isTickedAtFirst,
  proposalsOf,
  type Standing,
} from '../../../../src/domain/cvImport/proposals';
import { blankProfile } from '../../../../src/domain/profile/fullProfile';
import { LIMITS } from '../../../../src/types/limits';
import type { ExperienceFields, ItemFields, ProfileDraft } from '../../../../src/types/profile';

const BLANK: ProfileDraft = { profile: blankProfile('u'), experience: [], education: [], items: [] };
const JOB: ExperienceFields = {
  role: 'Kok',
  employer: 'Søkroen',
  startDate: '2019-08',
  endDate: null,
  description: '',
  achievements: ['Oplærte elever'],
};

function standings(found: Partial<ProfileDraft>, stored: Partial<ProfileDraft>): Standing[] {
  const current = createProfileFromDraft({ ...BLANK, ...stored }, 'u', () => crypto.randomUUID(), 1);
  return proposalsOf({ ...BLANK, ...found }, current).map(({ standing }) => standing);
}

it('offers everything to an empty profile, and nothing a second time', () => {
  expect(new Set(standings(SAMPLE_PROFILES.da, {}))).toEqual(new Set(['new']));
  expect(new Set(standings(SAMPLE_PROFILES.da, SAMPLE_PROFILES.da))).toEqual(new Set(['known']));
});

it('ticks nothing that would replace a stored value', () => {
  const current = createProfileFromDraft(SAMPLE_PROFILES.en, 'u', () => crypto.randomUUID(), 1);
  const fields = proposalsOf(SAMPLE_PROFILES.da, current).filter(({ part }) => part === 'profile');
  expect(fields.map(isTickedAtFirst)).toEqual([false, false, false, false, false, false]);
});

describe('a job that the profile has', () => {
  it.each<[string, Partial<ExperienceFields>, Standing]>([
    ['in capitals', { role: 'KOK', employer: 'SØKROEN', achievements: ['Oplærte elever.'] }, 'known'],
    ['with less detail', { startDate: '2019', achievements: [] }, 'known'],
    ['with a description where there was none', { description: 'Varmt køkken' }, 'fuller'],
    ['with an end, though it is ongoing', { endDate: '2022' }, 'different'],
    ['with other achievements', { achievements: ['Halverede madspildet'] }, 'different'],
    ['under a longer name', { employer: 'Søkroen ApS' }, 'similar'],
    ['in an earlier period', { startDate: '2010', endDate: '2012' }, 'new'],
  ])('is recognised %s', (_, changes, standing) => {
    expect(standings({ experience: [{ ...JOB, ...changes }] }, { experience: [JOB] })).toEqual([standing]);
  });

  it('keeps its own text and achievements when it is updated', () => {
    const found = { ...JOB, endDate: '2022', achievements: ['OPLÆRTE ELEVER', 'Halverede madspildet'] };
    expect(changesTo({ ...JOB, description: 'Mine ord' }, found)).toEqual({
      endDate: '2022',
      achievements: ['Oplærte elever', 'Halverede madspildet'],
    });
  });

  it('is not merged where the achievements would pass the limit', () => {
    const achievements = Array.from({ length: LIMITS.achievements }, (_, index) => `Point ${index}`);
    expect(standings({ experience: [{ ...JOB, achievements }] }, { experience: [JOB] })).toEqual(['similar']);
  });
});

it.each<[ItemFields, ItemFields, Standing]>([
  [{ kind: 'skill', label: 'C#' }, { kind: 'skill', label: 'C++' }, 'new'],
  [{ kind: 'skill', label: 'excel' }, { kind: 'skill', label: 'Excel', detail: 'superbruger' }, 'known'],
  [
    { kind: 'language', label: 'Tysk', detail: 'flydende' },
    { kind: 'language', label: 'Tysk', detail: 'lidt' },
    'different',
  ],
  [
    { kind: 'link', label: 'example.com', url: 'https://www.example.com/' },
    { kind: 'link', label: 'Blog', url: 'http://example.com' },
    'known',
  ],
])('compares %j with the stored %j', (found, stored, standing) => {
  expect(standings({ items: [found] }, { items: [stored] })).toEqual([standing]);
});
