import { describe, expect, test } from 'vitest';
import { readAd } from '../../../../src/domain/postings/readAd';

const ITEMS = ['Svendebrev som bager', 'Erfaring med surdej', 'Hygiejnebevis', 'Kørekort B'];
const SECTION = `Om dig\n${ITEMS.map((item) => `• ${item}`).join('\n')}`;

function readRequirements(text: string): string[] {
  return readAd(text, '2027-01-07').requirements;
}

test.each([
  'Jobbet ligger i bageriet, hvor du skal være med til at skabe overblik over produktionen.',
  'Du er med til at give lærlingene en god uddannelse.',
  'Vi søger en erfaren bager til vores nye butik.',
  'We are looking for a skilled baker to join our night team.',
])('the introduction %j is not a requirement', (introduction) => {
  expect(readRequirements(`${introduction}\n${SECTION}`)).toEqual(ITEMS);
});

test.each([
  'Vi søger en bager med erfaring fra et konditori.',
  'Du skal kunne møde klokken tre om natten.',
  'Du har erfaring fra et konditori, hvilket giver dig et forspring.',
])('the sentence %j is a requirement', (sentence) => {
  expect(readRequirements(`${sentence}\n${SECTION}`)).toEqual([sentence, ...ITEMS]);
});

test.each(['Du har mulighed for at arbejde i weekenden', 'Must pass a background check'])(
  'the item %j is kept in a list of requirements',
  (item) => {
    expect(readRequirements(`${SECTION}\n• ${item}`)).toEqual([...ITEMS, item]);
  },
);

test('a lead-in that names no qualification is not a requirement', () => {
  expect(readRequirements('We expect that you have:\n• A forklift licence')).toEqual(['A forklift licence']);
});

test('a paragraph about the offer ends the requirements section', () => {
  const offer = 'Hos os får du frisk brød med hjem hver eneste dag. På hjemmesiden finder du vores historie.';
  expect(readRequirements(`${SECTION}\n${offer}`)).toEqual(ITEMS);
});

describe('an ad on one line', () => {
  const opening = 'The bakery on the square opens at six. '.repeat(5);
  const expected = ['Experience with PowerPoint', 'Knowledge of Adobe Experience Manager'];

  test.each([
    ['dashes', `Requirements: - ${expected.join(' - ')} We offer: - Free bread`],
    ['Markdown', `**What you bring** * ${expected.join(' * ')} **Benefits** * Free bread`],
    ['no bullets', `About You ${expected.join(' ')} What We Offer Free bread`],
    ['no spaces between its lines', `Requirements:${expected.join('')}We offer:Free bread`],
  ])('is split with %s', (_name, text) => {
    expect(readRequirements(opening + text)).toEqual(expected);
  });
});
