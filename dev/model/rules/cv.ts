import type { ExperienceData } from '../../../functions/src/tailoring/cv/experience';
import { splitParts } from '../../../functions/src/tailoring/material/evidence';
import {
  cite,
  jobsOf,
  namedJobsOf,
  piecesOf,
  ranked,
  statementsOf,
  type Asked,
  type Piece,
} from './material';
import { copied, offer, opening, position, schooling, skills } from './sentences';

const SUMMARY_SENTENCES = 4;
/** Not the dot of "kr.", "m.m." or "etc.". */
const FULL_STOP = /(?<!\b(?:kr|mio|osv|etc|\p{L}))\.$/u;

function bullet(fact: Piece): string {
  return copied(fact).replace(FULL_STOP, '');
}

function allPieces({ profile }: Asked): Piece[] {
  return Object.values(profile).flat().flatMap(piecesOf);
}

export function answerSummary(asked: Asked): object {
  const all = [...piecesOf(asked.profile.summary), ...allPieces(asked)];
  const title = all.find(({ id }) => id.startsWith('h')) ?? all[0];
  const own = statementsOf(asked.profile.summary).map(copied);
  const latest = namedJobsOf(asked)
    .slice(0, 1)
    .map((job) => position(job, asked));
  const about = own.length > 0 ? own.slice(0, SUMMARY_SENTENCES) : [...latest, ...schooling(asked)];
  const sentences = [...about, ...skills(asked)];
  return {
    headline: title ? cite([title], splitParts(title.text)[0] ?? '') : '',
    sentences: sentences.length > 0 ? sentences : all.slice(0, 1).map(copied),
  };
}

export function answerMotivation(asked: Asked): object {
  const [job] = namedJobsOf(asked);
  const background = job ? [position(job, asked)] : schooling(asked);
  return { sentences: [...opening(asked), ...background.flatMap((sentence) => [sentence, offer(asked)])] };
}

export function answerExperience(asked: Asked & ExperienceData): object {
  return Object.fromEntries(
    jobsOf(asked).map(({ id, facts }) => [id, facts.slice(0, asked.mostBullets[id]).map(bullet)]),
  );
}

export function answerOrder(asked: Asked): object {
  return { first: ranked(allPieces(asked), asked).map(({ id }) => id) };
}

/** It cannot translate, so each text comes back as it was. */
export function answerTranslation(asked: Asked): object {
  return Object.fromEntries(allPieces(asked).map(({ id, text }) => [id, text]));
}
