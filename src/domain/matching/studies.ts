import { spoken } from '../text/clauses';
import { headOf, mentions, type Term } from '../text/terms';
import { MOSTLY, support } from '../text/wording';
import { anyOf } from '../text/wordSet';
import type { Background } from './background';
import { judgeLists, neededTerms } from './experience';
import type { Topic } from './topic';
import { bestOf, MET, PARTLY, type Verdict } from './verdict';

const BEING_A_STUDENT = anyOf(`enrolled, (are|currently|be) (studying|pursuing), (?<=^ )studying,
  (are|be) an?( \\S+){0,2} student, (left|remaining) (of|in|on) your (studies|degree), indskrevet, studerer,
  (er|være)( \\S+)? \\S*studerende, læser (til|på), i gang med (en|et|din|dit)( \\S+)? \\S*(uddannelse|bachelor|kandidat|studie),
  tilbage af (dit |din )?(studie\\S*|uddannelse\\S*)`);
const OF_ANY_STUDY = ['study', 'pupil', 'university'];

export function isAboutStudying(terms: Term[]): boolean {
  return BEING_A_STUDENT.test(spoken(terms));
}

/** Only an education that is under way makes a student. One in another field is partly met. */
export function judgeStudies(topic: Topic, background: Background): Verdict {
  const studies = background.entries.filter(({ isUnderWay }) => isUnderWay).flatMap(({ facts }) => facts);
  return bestOf(
    studies.map(({ prospects, evidence }) => {
      const inField = judgeLists(topic, (subject) => {
        const isHeld = neededTerms(subject, background)
          .flatMap((term) => (mentions(headOf(term), 'pupil') ? term.parts : [term]))
          .every(
            (word) => OF_ANY_STUDY.some((id) => mentions(word, id)) || support(word, prospects) >= MOSTLY,
          );
        return { score: isHeld ? MET : PARTLY, evidence: [] };
      });
      return { score: topic.lists.length > 0 ? inField.score : MET, evidence: [evidence] };
    }),
  );
}
