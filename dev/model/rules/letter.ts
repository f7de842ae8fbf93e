import { thePosition } from '../../../functions/src/tailoring/opening';
import { namedJobsOf, statementsOf, type Asked } from './material';
import { account, copied, isFresh, offer, opening, schooling, skills } from './sentences';

export function answerLetter(asked: Asked): object {
  const { job, language, profile } = asked;
  const [latest, earlier] = namedJobsOf(asked);
  const words = {
    da: {
      headline: `Ansøgning til ${thePosition(job.title, 'da')}`,
      close: 'Jeg fortæller gerne mere ved en samtale.',
    },
    en: {
      headline: `Application for ${thePosition(job.title, 'en')}`,
      close: 'I would be glad to tell you more at an interview.',
    },
  }[language];

  return {
    headline: words.headline,
    opening: opening(asked),
    match: [...(latest ? account(latest, 4, asked) : schooling(asked)), offer(asked)],
    contribution: [...(earlier ? account(earlier, 2, asked) : []), ...skills(asked)],
    colleague: statementsOf(profile.summary).filter(isFresh).slice(-2).map(copied),
    close: [words.close],
  };
}
