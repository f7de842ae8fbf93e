import { sum } from 'es-toolkit';
import { countWords, exactly } from './phrases';

/** Where the ad ends and a site's other ads begin. */
export const END_OF_AD = exactly(`
  (?:se |view |see )?(?:lignende|relaterede|andre|flere|similar|related|recommended|other|more) (?:ledige |relevante |open )?(?:jobs?|jobannoncer|stillinger|positions|vacancies|searches|roles)(?: (?:fra|hos|i|at|from|like|you|that) .{1,40})?,
  people also viewed, andre (?:har også set|kiggede også på|så også),
  you (?:may|might) also (?:like|be interested in)`);

const SHORTEST_SENTENCE_WORDS = 6;
const SHORTEST_AD_WORDS = 30;
const SMALLEST_SHARE_OF_PAGE = 0.25;

/** How many of a page's lines come before its other ads. The same heading in a menu above the ad ends nothing. */
export function countOwnLines(lines: string[]): number {
  const prose = lines
    .map((line) => (/cookie/i.test(line) ? 0 : countWords(line)))
    .map((words) => (words < SHORTEST_SENTENCE_WORDS ? 0 : words));
  const enough = Math.max(SHORTEST_AD_WORDS, sum(prose) * SMALLEST_SHARE_OF_PAGE);
  let before = 0;
  const end = lines.findIndex((line, index) => {
    before += prose[index] ?? 0;
    return before >= enough && END_OF_AD.test(line);
  });
  return end < 0 ? lines.length : end;
}
