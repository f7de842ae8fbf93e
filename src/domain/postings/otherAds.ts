import { countWords, exactly } from './phrases';

/** Where the ad ends and a site's other ads begin. */
export const END_OF_AD = exactly(`
  (?:se |view |see )?(?:lignende|relaterede|andre|flere|similar|related|recommended|other|more) (?:ledige |relevante |open )?(?:jobs?|jobannoncer|stillinger|positions|vacancies|searches|roles)(?: (?:fra|hos|i|at|from|like|you|that) .{1,40})?,
  people also viewed, andre (?:har også set|kiggede også på|så også),
  you (?:may|might) also (?:like|be interested in)`);

const AD_WORDING = /erfaring|uddanne|opgaver|vi søger|forventer|experience|skills|responsib|looking for/i;
const SHORTEST_PARAGRAPH = 200;
const LINES_THAT_MAKE_AN_AD = 2;

/** How many of a page's lines come before its other ads. The same heading in a menu above the ad ends nothing. */
export function countOwnLines(lines: string[]): number {
  let adLines = 0;
  const end = lines.findIndex((line) => {
    if (adLines >= LINES_THAT_MAKE_AN_AD) return END_OF_AD.test(line);
    const mayBeAd = line.length >= SHORTEST_PARAGRAPH || (countWords(line) > 3 && AD_WORDING.test(line));
    if (mayBeAd && !/cookie/i.test(line)) adLines++;
    return false;
  });
  return end < 0 ? lines.length : end;
}
