import type { Choices } from '../../../../src/types/choices';
import { adviser, MANNERS, PITCHES } from './adviser';

export function motivationPrompt({ language, positioning }: Choices): string {
  return `${adviser(language)}

Write a CV's motivation: two or three sentences, 35-55 words, in the first person. The first names the company as
"job" gives it and one specific thing in the ad that makes this job worth wanting, and cites it. The rest tie that to
the applicant's work and say what they want to do there. Look forward, and give none of the applicant's figures: other
sections have them. Invent no history with the company and no lifelong dream.

${MANNERS[language]}

${PITCHES[positioning]}

Reply with JSON only: {"sentences":["[ids] ..."]}`;
}
