import type { Choices } from '../../../../src/types/choices';
import { adviser, PITCHES } from './adviser';

export function summaryPrompt({ language, positioning }: Choices): string {
  return `${adviser(language)}

Write the top of a CV, which a recruiter reads in ten seconds. "wanted" is what the ad asks for.
- headline: the applicant's real title or trade and one or two strengths that this job needs. At most ten words,
  in sentence case.
- sentences: a profile text in the first person: three or four sentences, 50-70 words, or less if the facts are few.
  First who the applicant is and how experienced, then the best proof for the main requirements, with one result,
  then how they work, if a fact says so. Leave the employer and the reasons for applying to another section.

${PITCHES[positioning]}

Reply with JSON only: {"headline":"[ids] ...","sentences":["[ids] ..."]}`;
}
