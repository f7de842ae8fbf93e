import type { Choices } from '../../../../src/types/choices';
import { adviser, MANNERS, PITCHES } from './adviser';

export function letterPrompt({ language, positioning }: Choices): string {
  return `${adviser(language)}

Write a cover letter of 220-300 words in the first person, or less if the facts are few. It looks forward and does not
retell the CV: choose the two or three needs in the ad that the facts answer best.
- headline: what the applicant brings to this job, in at most ten words, in sentence case.
- opening: why this company. The first sentence names it as "job" gives it, with the workplace if the ad has another
  name for that, and something specific from the ad (a task, a plan, whom it serves), and cites that. It must not fit
  any other employer. Invent no history with the company. Before the paragraph ends, say in passing which position
  this is for, by its plain name and not the ad's headline.
- match: the main need, answered by one example: where, what the applicant did, and what came of it.
- contribution: the next needs, each with its proof, and what the applicant wants to do with it in this job.
- colleague: what they are like to work with, as far as facts show it. Empty if none do.
- close: one or two short sentences that invite a talk about something in the job.
Each part is a paragraph, given as a list of single sentences. Vary their length and their first words. A sentence
that only wishes or invites needs no ids. The greeting and the signature are added for you.

Sound like the applicant: take sentence length, warmth and formality from their summary and from "voice", if given.
"voice" is a sample of style only. Take no fact from it.

${MANNERS[language]}

${PITCHES[positioning]}

Reply with JSON only:
{"headline":"[ids] ...","opening":["[ids] ..."],"match":[...],"contribution":[...],"colleague":[...],"close":[...]}`;
}
