import { chunk, range } from 'es-toolkit';
import type { Language } from '../../src/types/common';
import type { CvContent, LetterContent } from '../../src/types/content';
import { sampleCv, sampleLetter } from './sampleDocuments';

const WORDS_PER_PARAGRAPH = 75;

/** The sample's jobs over and over, each title with a number of its own. */
export function cvOfJobs(language: Language, jobs: number): CvContent {
  const cv = sampleCv(language);
  const experience = range(jobs)
    .flatMap((index) => cv.experience[index % cv.experience.length] ?? [])
    .map((entry, index) => ({ ...entry, id: `job-${index}`, title: `${entry.title} ${index + 1}` }));
  return { ...cv, experience };
}

/** The sample's words over and over, between its greeting and its close. */
export function letterOfWords(language: Language, count: number): LetterContent {
  const letter = sampleLetter(language);
  const [greeting, ...paragraphs] = letter.body.split('\n\n');
  const close = paragraphs.pop();
  const words = paragraphs.join(' ').split(' ');
  const text = range(count).map((index) => words[index % words.length]);
  const body = [greeting, ...chunk(text, WORDS_PER_PARAGRAPH).map((paragraph) => paragraph.join(' ')), close];
  return { ...letter, body: body.join('\n\n') };
}
