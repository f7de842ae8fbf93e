import type { Choices } from '../../../../src/types/choices';
import { adviser, PITCHES } from './adviser';

export function experiencePrompt({ language, positioning }: Choices): string {
  return `${adviser(language)}

Write CV bullets for each job: at least one, and at most its number in "mostBullets".
- Pick the facts that answer "wanted", which is what the ad asks for, and put the strongest first. Keep results
  with their figures. Leave out what this employer would not care about.
- One point in each bullet, in at most 20 words, led by a verb where that is natural, with no "I" and no full stop.
  Present tense for the duties of a current job, past tense for all that is done.
- A bullet cites only its own job's facts. The role, employer and dates are printed above it, so don't repeat them.

${PITCHES[positioning]}

Reply with JSON only, with each job's heading id as a key: {"h2":["[ids] ..."]}`;
}
