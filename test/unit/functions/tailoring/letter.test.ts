import { describe, expect, it } from 'vitest';
import type { Cue } from '../../../../dev/model/script';
import { thePosition } from '../../../../functions/src/tailoring/opening';
import { namesCompany } from '../../../../src/domain/generation/company';
import type { LetterContent } from '../../../../src/types/content';
import { example, generate, pagesByTheme } from './generate';

const OPENING = 'Thornbeck Hospice cares for 2,000 people a year.';
const PLAIN_LETTER = {
  headline: '[h1] Systems Administrator',
  opening: [`[a2] ${OPENING}`],
  match: ['[f10] I automated joiners and leavers in PowerShell.'],
  contribution: [],
  colleague: ['[f2] If I have to do something twice, I script it.'],
  close: ['I would be glad to meet.'],
};

async function letterWith(parts: object, ...cues: Cue[]) {
  const reply = { ...PLAIN_LETTER, ...parts };
  return (
    await generate<LetterContent>(example('en-same-level', 'letter'), [{ task: 'letter', reply }, ...cues])
  ).content;
}

describe('a letter', () => {
  it('gets its greeting, paragraphs and signature from code', async () => {
    expect((await letterWith({})).body.split('\n\n')).toEqual([
      'Dear Hiring Manager,',
      OPENING,
      'I automated joiners and leavers in PowerShell.',
      'If I have to do something twice, I script it.',
      'I would be glad to meet.',
      'Kind regards,\nRadu Țurcanu',
    ]);
  });

  it('greets the contact person, and has no commas there in Danish', async () => {
    const { content } = await generate<LetterContent>(example('da-same-level', 'letter'));
    expect(content.body).toMatch(/^Kære Lene Skovbo\n\n.*\n\nMed venlig hilsen\nJonas Tværby Krogh$/s);
  });

  it('does not greet or sign twice where the model did so too', async () => {
    const { body } = await letterWith({
      opening: ['Dear Sir or Madam,', ...PLAIN_LETTER.opening],
      close: [...PLAIN_LETTER.close, 'Yours sincerely,'],
    });
    expect(body).toBe((await letterWith({})).body);
  });

  it.each([
    ['names no company', '[a2] You care for 2,000 people a year.'],
    ['has nothing from the ad', 'I would like to work at Thornbeck Hospice.'],
    ['is a stock phrase', '[a2] I am writing to apply to Thornbeck Hospice.'],
    ['has a placeholder', '[a2] I would like to be your [job title] at Thornbeck Hospice.'],
  ])('has an opening rewritten that %s', async (_fault, opening) => {
    const { lines } = await letterWith(
      { opening: [opening] },
      { task: 'rewrite', reply: { L2: `[a2] ${OPENING}` } },
    );
    expect(lines[1]).toMatchObject({ text: OPENING, origin: 'mended', sourceIds: ['a2'] });
  });

  it('names the company even where the model never does', async () => {
    const { body, omissions } = await letterWith({ opening: ['I would like to work for you.'] });
    expect(body.split('\n\n')[1]).toBe(
      'I am applying for the position of Infrastructure Engineer at Thornbeck Hospice.',
    );
    expect(omissions).toHaveLength(1);
  });

  it('keeps a true opening that lacks only the company, and what leans on it', async () => {
    const opening = ['[a2] You care for 2,000 people a year.', 'That is work I would like to support.'];
    const { body, omissions } = await letterWith({ opening });
    expect(body).toContain('at Thornbeck Hospice. You care for 2,000 people a year. That is work');
    expect(omissions).toEqual([]);
  });

  it('keeps a title that is a headline out of its sentences', () => {
    expect(['Bogholder', 'Vi søger en bogholder!'].map((title) => thePosition(title, 'da'))).toEqual([
      'stillingen som bogholder',
      'den opslåede stilling',
    ]);
  });

  it('sends a rewrite only the part of the ad that the stopped line cites', async () => {
    const reply = { ...PLAIN_LETTER, opening: ['[a2] I am writing to apply to Thornbeck Hospice.'] };
    const { requests } = await generate(example('en-same-level', 'letter'), [{ task: 'letter', reply }]);
    const rewrites = requests.filter(({ task }) => task === 'rewrite');
    expect(rewrites.map(({ data }) => Object.keys(JSON.parse(data).ad))).toEqual([['a2']]);
  });

  it('gets a plain headline where the written one fails', async () => {
    const { headline } = await letterWith({
      headline: '[h1] Systems administrator with 25 years of experience',
    });
    expect(headline).toBe('Application for the position of Infrastructure Engineer');
  });

  it('is cut to 400 words and one page in every theme, keeping its opening and close', async () => {
    const wordy = (start: string) =>
      ['soon', 'later', 'then', 'again', 'there', 'too'].map(
        (end) => `${start} I would be glad to ${'talk and listen and '.repeat(8)}meet ${end}.`,
      );
    const letter = await letterWith({
      match: wordy('First'),
      contribution: wordy('Next'),
      colleague: wordy('Also'),
    });

    expect(letter.body.split(/\s+/).length).toBeLessThanOrEqual(400);
    expect(letter.body.split(/\s+/).length).toBeGreaterThan(300);
    expect(pagesByTheme(letter, 'en')).toEqual([1, 1, 1]);
    expect(letter.body).toContain(OPENING);
    expect(letter.body).toContain('I would be glad to meet.');
  });
});

describe('namesCompany', () => {
  it.each([
    ['Hos Højmark Vinduer vil jeg', 'Højmark Vinduer A/S', true],
    ['Højmark Vinduers eksport', 'HØJMARK VINDUER ApS', true],
    ["Thornbeck's nurses", 'Thornbeck, Inc.', true],
    ['på Ravnsø Sygehus', 'Ravnsø Sygehus, Akutafdelingen', true],
    ['Norvik wants', 'Norvik Group Denmark A/S', true],
    ['I care a lot', 'Care International', false],
    ['at Larkfield Arms', 'The Larkfield Arms', true],
    ['Smith and Sons', 'Smith & Sons', true],
    ['en elegant løsning', 'Lega', false],
    ['jeres virksomhed', 'Højmark Vinduer', false],
  ])('%s, for %s: %s', (text, company, named) => {
    expect(namesCompany(text, company)).toBe(named);
  });
});
