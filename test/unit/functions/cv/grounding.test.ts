import { expect, it } from 'vitest';
import { groundReply } from '../../../../functions/src/cv/grounding';
import type { CvReply } from '../../../../functions/src/cv/question';

const TEXT = `Ida Krogh
ida@example.com
Experience
Developer, Møllehuset\taug. 2019 - maj 2022
• Cut load time by 15% with JavaScript
Won the staff chess cup twice`;
const JOB = {
  role: 'Developer',
  employer: 'Møllehuset',
  period: 'aug. 2019 - maj 2022',
  description: '',
  achievements: ['Cut load time by 15% with JavaScript'],
};

function ground(reply: Partial<CvReply>) {
  const whole = {
    fullName: 'Ida Krogh',
    location: '',
    headline: '',
    summary: '',
    experience: [JOB],
    education: [],
    items: [],
    ...reply,
  };
  return groundReply(whole, TEXT, { email: 'ida@example.com', phone: '' });
}

it('keeps what the text says, and returns the lines that the model skipped', () => {
  const { draft, unplaced } = ground({});
  expect(draft.profile).toMatchObject({ fullName: 'Ida Krogh', email: 'ida@example.com' });
  expect(draft.experience).toMatchObject([
    { role: 'Developer', startDate: '2019-08', endDate: '2022-05', achievements: JOB.achievements },
  ]);
  expect(unplaced).toEqual(['Won the staff chess cup twice']);
});

it('drops values that are made up, raised or only part of a word', () => {
  const reading = ground({
    summary: 'A passionate engineer.',
    experience: [
      {
        ...JOB,
        role: 'Senior Developer',
        achievements: ['Cut load time by 50% with JavaScript', '5% with JavaScript'],
      },
    ],
    education: [{ institution: 'Harvard', degree: 'MBA', period: '2010 - 2012' }],
    items: ['Java', 'JavaScript'].map((label) => ({
      kind: 'skill',
      label,
      detail: 'expert',
      url: 'https://example.org',
    })),
  });
  expect(reading.draft).toMatchObject({
    profile: { summary: '' },
    experience: [{ role: '', employer: 'Møllehuset', achievements: [] }],
    education: [],
    items: [{ label: 'JavaScript', detail: null, url: null }],
  });
  expect(reading.unplaced).toContain('Cut load time by 15% with JavaScript');
  expect(JSON.stringify(reading)).not.toMatch(/passionate|Senior|50%|Harvard|expert/);
});

it.each(['aug. 2017 - maj 2022', 'aug. 2019 - nu', 'aug. 2019 -'])(
  'drops the period %j, which the text does not give',
  (period) => {
    expect(ground({ experience: [{ ...JOB, period }] }).draft.experience).toMatchObject([
      { startDate: null, endDate: null },
    ]);
  },
);
