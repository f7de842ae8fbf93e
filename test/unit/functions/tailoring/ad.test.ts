import { describe, expect, it } from 'vitest';
import { assignmentOf } from '../../../../dev/model/replays/cases/cases';
import { longCareer } from '../../../../dev/model/replays/cases/longCareer';
import { adExcerpt, splitAd } from '../../../../functions/src/tailoring/material/ad';
import { splitProfile } from '../../../../functions/src/tailoring/material/facts';

const { profile, choices, job } = assignmentOf(longCareer(2), 'letter');
const BUDGET = { requirement: 500, work: 500, employer: 500 };

function excerpt(changes: Partial<typeof job> = {}, budget = BUDGET): string {
  const parts = adExcerpt(splitAd({ ...job, ...changes }), splitProfile(profile, choices), budget);
  return parts.map(({ text }) => text).join('');
}

describe('the part of an ad that a call gets', () => {
  it('has the company, the tasks and the requirements of the longest ad, within the budget', () => {
    expect(excerpt()).toMatch(/bygger trævinduer.*Debitorstyring.*moms ved EU-handel/);
    expect(excerpt().length).toBeLessThanOrEqual(1_500);
  });

  it('has no perks, deadline or contact person', () => {
    expect(excerpt({}, { requirement: 30_000, work: 30_000, employer: 30_000 })).not.toMatch(
      /pension|24\. januar|Skovbo/,
    );
  });

  it('has the requirement that the profile answers, where only one fits', () => {
    const requirements = ['har stort kørekort og truckcertifikat', 'er rutineret i Business Central'];
    expect(excerpt({ requirements }, { requirement: 40, work: 0, employer: 0 })).toBe(requirements[1]);
  });

  it('is not empty for an ad pasted without line breaks or full stops', () => {
    expect(excerpt({ rawText: 'vi bor i by og laver tal '.repeat(900), requirements: [] })).not.toBe('');
  });
});
