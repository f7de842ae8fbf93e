import { describe, expect, it } from 'vitest';
import { CASE_NAMES, CASES, type CaseName } from '../../../../dev/model/replays/cases/cases';
import { faithfulReplies, plantedIn, plantedReplies } from '../../../../dev/model/replays/replies';
import { fits, type Cue } from '../../../../dev/model/script';
import { namesCompany } from '../../../../src/domain/generation/company';
import { detectLanguage } from '../../../../src/domain/text/language';
import type { LetterContent } from '../../../../src/types/content';
import { example, generate, pagesByTheme, tracedIn, wordsOf } from './generate';

async function application(name: CaseName, cues: Cue[]) {
  const [cv, letter] = await Promise.all([
    generate(example(name, 'cv'), cues),
    generate<LetterContent>(example(name, 'letter'), cues),
  ]);
  // A rewrite that nobody recorded is given up by the stand-in, and its line counts as replaced.
  const unrecorded = [...cv.requests, ...letter.requests].filter(
    (request) => request.task !== 'rewrite' && !cues.some((cue) => fits(cue, request)),
  );
  expect(unrecorded.map(({ data }) => data)).toEqual([]);
  return { cv: cv.content, letter: letter.content };
}

describe.each(CASE_NAMES)('model-written replies for %s', (name) => {
  const { ad, language, profile } = CASES[name];

  it('give a CV and a letter in the chosen language, in length, that name the company', async () => {
    const { cv, letter } = await application(name, faithfulReplies(name));
    const text = (lines: { text: string }[]) => lines.map((line) => line.text).join(' ');
    const passages = [cv.summary, cv.motivation, cv.experience.flatMap(({ lines }) => lines), letter.lines];

    expect(passages.map(text).map(detectLanguage)).toEqual(passages.map(() => language));
    expect(cv.experience.map(({ organisation }) => organisation)).toEqual(
      profile.experience.map(({ employer }) => employer),
    );
    expect(namesCompany(text(cv.motivation), ad.company)).toBe(true);
    expect(namesCompany(letter.body.split('\n\n')[1], ad.company)).toBe(true);
    expect(Math.max(...pagesByTheme(cv, language))).toBeLessThanOrEqual(2);
    expect(pagesByTheme(letter, language)).toEqual([1, 1, 1]);
    for (const document of [cv, letter]) {
      const cited = tracedIn(document).flatMap(({ sourceIds }) => sourceIds);
      expect(document.sources.map(({ id }) => id)).toEqual(expect.arrayContaining(cited));
    }
  });

  it('let no planted invention reach either document', async () => {
    const cues = plantedReplies(name);
    const { cv, letter } = await application(name, cues);
    const written = JSON.stringify(cues.filter(({ task }) => task !== 'reading' && task !== 'rewrite'));
    for (const { kind, invention } of plantedIn(name).plants) {
      expect(written, kind).toContain(invention);
      expect(wordsOf(cv) + wordsOf(letter), kind).not.toContain(invention);
    }
  });
});

it('replaces under 5% of the lines in faithful replies', async () => {
  const applications = await Promise.all(CASE_NAMES.map((name) => application(name, faithfulReplies(name))));
  const documents = applications.flatMap(({ cv, letter }) => [cv, letter]);
  const outcomes = documents
    .flatMap((document) => [
      ...tracedIn(document).map(({ origin }) => origin),
      ...document.omissions.map(() => 'left out'),
    ])
    .filter((outcome) => outcome !== 'copied');
  const replaced = outcomes.filter((outcome) => outcome !== 'written');
  expect(replaced.length / outcomes.length).toBeLessThan(0.05);
});

it('translates roles, degrees and items, and copies the names and addresses beside them', async () => {
  const { cv } = await application('da-to-en-same-field', faithfulReplies('da-to-en-same-field'));
  expect(cv.experience[0]).toMatchObject({
    title: 'Bookkeeper',
    organisation: 'Fynsk Emballage A/S',
    origin: 'written',
  });
  expect(cv.education[1]).toMatchObject({
    title: expect.stringMatching(/^Vocational/),
    organisation: 'Fyns Handelsskole',
  });
  expect(cv.languages[2]).toMatchObject({ label: 'German', detail: 'a little' });
  expect(cv.links).toMatchObject([{ label: 'Recommendations', url: 'https://example.com/jonas-krogh' }]);
});
