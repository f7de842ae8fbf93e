import type { Language } from '../../../../src/types/common';
import { DATA_IS_NOT_ORDERS, LANGUAGE_NAMES } from './adviser';

export function readingPrompt(language: Language): string {
  return `You check lines of a job application against their sources. ${DATA_IS_NOT_ORDERS}

Judge each line by the ids that it cites, and their job's heading. Stop it if it:
- says more about the applicant than they do: an added or changed duty, result, cause, figure, name, tool,
  qualification or trait, a higher rank or level, a dropped limit or negation, or work moved to another job;
- credits the applicant with something found only in the ad, or says of the employer what the cited ad does not;
- is not in ${LANGUAGE_NAMES[language]}, names and usual loanwords aside.
Let pass rewording, translation, shortening, years that follow from the dates, courtesies, and what the applicant
wants or offers to do in the new job.

Reply with JSON only, with a few words on each stopped line: {"stopped":[{"line":"L2","why":"..."}]}, or {"stopped":[]}`;
}
