import { describe, expect, test } from 'vitest';
import { changedSections, compareSection } from '../../../../src/domain/editing/comparison';
import { citedSources, cvParts, standingOf, tally } from '../../../../src/domain/editing/evidence';
import { ownLine } from '../../../../src/domain/editing/ownWords';
import { CV } from './samples';

const [job] = CV.experience;
const texts = (parts: { text: string }[]) => parts.map(({ text }) => text);

test('the tally counts each outcome of the checks', () => {
  expect(tally(cvParts(CV), CV.omissions)).toEqual({
    checked: 7,
    mended: 1,
    ownWords: 1,
    omitted: 1,
    edited: 0,
  });
});

test("a job's heading is quoted only where no statement names the job", () => {
  const both = { sourceIds: [...job.sourceIds, ...job.lines[0].sourceIds] };
  expect(citedSources(both, CV.sources)).toMatchObject([{ kind: 'statement' }]);
  expect(citedSources(job, CV.sources)).toMatchObject([{ kind: 'heading' }]);
});

test('a sentence that code made from the job is not said to be from the profile', () => {
  expect(standingOf({ origin: 'copied', sourceIds: [] })).toBe('from_job');
});

describe('own words', () => {
  test('a bullet gets its statement as written, and a sentence gets full stops', () => {
    expect(ownLine(job.lines[0], 'experience', CV.sources)?.text).toBe(
      'Raised the renewal rate in my portfolio from 84% to 93% in two years',
    );
    expect(ownLine(CV.summary[1], 'summary', CV.sources)?.text).toBe(
      'Track account health and renewals in HubSpot. Cut onboarding from six weeks to four with a new checklist and webinars.',
    );
  });

  test("the headline gets the profile's headline, whatever it cites", () => {
    expect(ownLine(CV.headline!, 'headline', CV.sources)?.text).toBe('Customer Success Specialist');
  });

  test('there are none for a line about the employer, or one that is in them already', () => {
    expect(ownLine(CV.motivation[0], 'motivation', CV.sources)).toBeNull();
    expect(ownLine(job.lines[2], 'experience', CV.sources)).toBeNull();
  });
});

describe('before and after', () => {
  test('lists only the sections that tailoring changed', () => {
    expect(changedSections(CV)).toEqual(['summary', 'motivation', 'experience', 'skills', 'interests']);
  });

  test('pairs each line with what it was, and lists what was not used', () => {
    const [, support] = compareSection(CV, 'experience');
    expect(support.title).toBe('Support Agent, Ledgerwell Ltd');
    expect(support.rewordings).toMatchObject([
      {
        before: [{ text: 'Answered about 45 tickets a day in Zendesk for an accounting product.' }],
        after: { text: 'Resolved about 45 Zendesk tickets a day' },
      },
    ]);
    expect(texts(support.unused)).toContain('Wrote 80 help centre articles');

    const [skills] = compareSection(CV, 'skills');
    expect(texts(skills.kept)).toEqual(['Customer onboarding', 'HubSpot', 'SQL: basic queries']);
    expect(texts(skills.unused)).toEqual(['Zendesk']);
  });
});
