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

  it('has what a pasted page says of the work, without its markup, fields and process', () => {
    const rawText = `#### Fakta
      Arbejdstid: Fuldtid
      Lis Holm

      *Som bogholder hos os får du ansvaret for hele regnskabet i tre selskaber.*

      Dine opgaver:
      * Behandle ansøgninger om kredit

      Vi tilbyder:
      * Oplæring hos en erfaren kollega
      * Frokostordning og sundhedsforsikring

      Vi afholder samtaler løbende, så søg hurtigst muligt!`;
    expect(excerpt({ rawText, requirements: [] })).toBe(
      [
        'Som bogholder hos os får du ansvaret for hele regnskabet i tre selskaber.',
        'Behandle ansøgninger om kredit',
        'Oplæring hos en erfaren kollega',
      ].join(''),
    );
  });

  it('is not empty for an ad pasted without line breaks or full stops', () => {
    expect(excerpt({ rawText: 'vi bor i by og laver tal '.repeat(900), requirements: [] })).not.toBe('');
  });
});
