import { exactly } from './phrases';

/** Where the ad ends and a site's other ads begin. */
export const END_OF_AD =
  exactly(`(?:se |view |see )?(?:lignende|relaterede|andre|flere|similar|related|recommended|other|more) (?:ledige |relevante |open )?(?:jobs?|jobannoncer|stillinger|positions|vacancies|searches|roles)(?: (?:fra|hos|i|at|from|like|you|that) .{1,40})?,
  people also viewed, andre (?:har også set|kiggede også på|så også), you (?:may|might) also (?:like|be interested in)`);

const AD_WORDING = /erfaring|uddanne|opgaver|experience|skills|responsib/i;
const LINES_THAT_MAKE_AN_AD = 2;

/** How many of a page's lines come before its other ads. The same heading in a menu above the ad ends nothing. */
export function countOwnLines(lines: string[]): number {
  let adLines = 0;
  const end = lines.findIndex((line) => {
    if (adLines >= LINES_THAT_MAKE_AN_AD) return END_OF_AD.test(line);
    if (AD_WORDING.test(line) && !/cookie/i.test(line) && line.length > 20) adLines++;
    return false;
  });
  return end < 0 ? lines.length : end;
}
