import { answerCv } from '../cv/answer';
import {
  answerExperience,
  answerMotivation,
  answerOrder,
  answerSummary,
  answerTranslation,
} from './rules/cv';
import { answerLetter } from './rules/letter';
import { answerRewrite } from './rules/rewrite';
import type { ModelRequest } from './script';

const ANSWERS: Record<string, (data: never) => object> = {
  summary: answerSummary,
  motivation: answerMotivation,
  experience: answerExperience,
  order: answerOrder,
  translation: answerTranslation,
  letter: answerLetter,
  rewrite: answerRewrite,
  read_cv: answerCv,
  // It cannot judge meaning or language, so it stops nothing. The rule check still runs.
  reading: () => ({ stopped: [] }),
};

export function answerByRule({ task, data }: ModelRequest): object {
  const answer = ANSWERS[task];
  if (!answer) throw new Error(`The stand-in model has no rule for the task "${task}".`);
  return answer(JSON.parse(data) as never);
}
