import { expect, test } from 'vitest';
import { citedSources } from '../../../../src/domain/editing/evidence';
import { leftOutLines, leftOutParts } from '../../../../src/domain/editing/leftOut';
import { addPart, lineList } from '../../../../src/domain/editing/lists';
import {
  ownFields,
  profileEntries,
  profileItems,
  profileLines,
  withSource,
} from '../../../../src/domain/editing/profileParts';
import { CV, LATEST_JOB, MATERIAL, PROFILE } from './samples';

const { lines } = CV.experience[0];

test("a job offers its own unused statements, and no other job's", () => {
  expect(leftOutLines(LATEST_JOB, lines, MATERIAL).map(({ part }) => part.text)).toEqual([
    'Track account health and renewals in HubSpot.',
    'Cut onboarding from six weeks to four with a new checklist and webinars',
    'Mentored two new colleagues',
  ]);
});

test('an unchanged profile reads into the very sources that the server made of it', () => {
  const offers = [
    ...profileLines({ section: 'summary' }, MATERIAL),
    ...profileLines(LATEST_JOB, MATERIAL),
    ...profileEntries('experience', MATERIAL),
    ...profileEntries('education', MATERIAL),
    ...profileItems('skills', MATERIAL),
  ];
  expect(offers).toHaveLength(16);
  for (const { source } of offers) expect(CV.sources).toContain(source);
});

test('what was added to the profile later can be brought in and traced, without a CPR number', () => {
  const job = { ...PROFILE.experience[0], description: '', achievements: ['Won a prize as 010190-1234'] };
  const material = { ...MATERIAL, omissions: [], profile: { ...PROFILE, experience: [job] } };
  const [{ part, source }] = leftOutLines(LATEST_JOB, lines, material);
  const cv = withSource(source, addPart(lineList(LATEST_JOB), part))(CV);
  expect(part.text).toMatch(/^Won a prize\D*$/);
  expect(citedSources(part, cv.sources)).toMatchObject([{ text: part.text, entryId: job.id }]);
  expect(leftOutLines(LATEST_JOB, cv.experience[0].lines, { ...material, sources: cv.sources })).toEqual([]);
});

test("a stopped line offers the profile's words behind it, never the ad's", () => {
  const omissions = [
    { section: 'motivation' as const, entryId: null, sourceIds: CV.motivation[0].sourceIds },
  ];
  expect(leftOutLines({ section: 'motivation' }, [], { ...MATERIAL, omissions })).toMatchObject([
    { part: { text: expect.stringMatching(/^Look after 65/) } },
  ]);
});

test('items and jobs that the CV lacks are offered whole', () => {
  expect(leftOutParts(profileItems('skills', MATERIAL), CV.skills)).toMatchObject([
    { part: { label: 'Zendesk' } },
  ]);
  expect(leftOutParts(profileEntries('experience', MATERIAL), CV.experience.slice(0, 2))).toMatchObject([
    { part: CV.experience[2] },
  ]);
});

test("an entry goes back to the profile's heading and keeps its lines", () => {
  const offers = profileEntries('experience', MATERIAL);
  const [entry] = CV.experience;
  const edited = { ...entry, title: 'Director', origin: 'user' as const };
  expect({ ...edited, ...ownFields(edited, ['title', 'endDate'], offers)?.fields }).toEqual(entry);
  expect(ownFields(entry, ['title', 'endDate'], offers)).toBeNull();
});
