import { spoken } from '../text/clauses';
import type { Meaning } from '../text/meaning';
import { isProfession } from '../text/roles';
import { headOf, isContent, mentions, type Term } from '../text/terms';
import { hasConcept, MOSTLY, support, type Wording } from '../text/wording';
import { anyOf } from '../text/wordSet';
import type { Background, Fact } from './background';
import type { Demand } from './demands';
import { judgeExperience, judgeLists, neededTerms } from './experience';
import { isProperName, type Subject } from './topic';
import { atMost, bestOf, MET, NOT_FOUND, PARTLY, type Verdict } from './verdict';

const LEVELS = ['phd', 'mba', 'master', 'bachelor', 'diploma'];
const WITH_THE_TITLE = ['qualification', 'trade qualification', 'authorisation'];
const PART_OF_DEGREE = anyOf('\\S*modul(e|es|er)?, enkeltfag');
const ADVANCED_GRADE = /advanced|avanceret|udvidet/i;
const VAGUE = ['qualification', 'degree', 'exam'];

/** The kinds of paper that would do. "Degree" adds nothing to "a master's degree". */
function papersAskedFor(terms: Term[]): string[] {
  const ids = terms
    .filter(({ kind }) => kind === 'credential')
    .flatMap((term) => headOf(term).ids.slice(0, 1));
  return ids.some((id) => LEVELS.includes(id)) ? ids.filter((id) => !VAGUE.includes(id)) : ids;
}

function isPaper(id: string, { evidence: { section } }: Fact, wording: Wording, hasField: boolean): boolean {
  if (hasConcept(wording, id)) return true;
  if (section === 'certificates')
    return hasField && ['certificate', 'course', 'qualification', 'exam', 'authorisation'].includes(id);
  if (id === 'course') return hasField && (section === 'education' || hasConcept(wording, 'certificate'));
  if (section !== 'education') return false;
  if (id === 'degree' || id === 'bachelor')
    return isProfession((profession) => hasConcept(wording, profession));
  return id === 'qualification' || (hasField && id === 'trade qualification');
}

function holdsField(field: Meaning[], fact: Fact, wording: Wording): boolean {
  // A degree in nursing makes a nurse, but a nursing assistant's papers do not.
  const namesNoTrade = !fact.terms.some(({ kind }) => kind === 'occupation');
  return field.every((meaning) => {
    const isItsSubject =
      meaning.kind === 'occupation' &&
      meaning.ids.length > 0 &&
      namesNoTrade &&
      fact.evidence.section === 'education';
    return (
      support(isItsSubject ? { ...meaning, parts: [] } : meaning, wording) >= (isItsSubject ? PARTLY : MOSTLY)
    );
  });
}

function isRegisterName(term: Term): boolean {
  return term.kind === 'credential' || isProperName(term) || mentions(term, 'danish');
}

/** A listed registration that names no profession covers the one that the applicant is educated in. */
function omitImpliedProfession(field: Meaning[], fact: Fact, { facts }: Background): Meaning[] {
  const isBareRegistration =
    fact.evidence.section === 'certificates' &&
    hasConcept(fact.wording, 'authorisation') &&
    fact.terms.filter(isContent).every(isRegisterName);
  if (!isBareRegistration) return field;
  const educations = facts.filter(({ evidence }) => evidence.section === 'education');
  const isEducatedAs = (title: Meaning): boolean =>
    educations.some((education) => holdsField([title], education, education.wording));
  return field.filter((meaning) => meaning.kind !== 'occupation' || !isEducatedAs(meaning));
}

/** One module is not the diploma, and a vendor's certificate is no education in the trade. */
function isLesserPaper(papers: string[], field: Meaning[], { terms, wording }: Fact): boolean {
  if (!papers.every((id) => LEVELS.includes(id) || id === 'qualification' || id === 'degree')) return false;
  const isModule = !papers.includes('qualification') && PART_OF_DEGREE.test(spoken(terms.slice(0, 3)));
  const isVendors =
    field.some(({ kind }) => kind === 'occupation') &&
    terms.some(({ kind }) => kind === 'tool') &&
    !hasConcept(wording, 'qualification');
  return isModule || isVendors;
}

function judgePaper(papers: string[], subject: Subject, background: Background): Verdict {
  const needed = neededTerms(subject, background);
  const field = needed.flatMap((term) =>
    term.kind === 'credential' ? term.parts.slice(0, -1).filter(isContent) : [term],
  );
  return bestOf(
    background.facts
      .map((fact) => {
        const shows = (wording: Wording): boolean =>
          papers.some((id) => isPaper(id, fact, wording, field.length > 0)) &&
          (holdsField(omitImpliedProfession(field, fact, background), fact, wording) ||
            (needed.length > 0 && holdsField(needed, fact, wording)));
        if (fact.terms.length > 0 && shows(fact.wording))
          return { score: isLesserPaper(papers, field, fact) ? PARTLY : MET, evidence: [fact.evidence] };
        return fact.prospects !== fact.wording && shows(fact.prospects)
          ? { score: PARTLY, evidence: [fact.evidence] }
          : NOT_FOUND;
      })
      .sort((a, b) => Number(isListed(b)) - Number(isListed(a))),
  );
}

function isListed({ evidence }: Verdict): boolean {
  return evidence[0]?.section === 'education' || evidence[0]?.section === 'certificates';
}

/** Whether `terms` require the advanced grade of a certificate, and the evidence names no such grade. */
function lacksAdvancedGrade(terms: Term[], { evidence }: Verdict): boolean {
  const isRequired = terms.some(
    ({ lower }, index) => ADVANCED_GRADE.test(lower) && terms[index + 1]?.kind === 'subject',
  );
  return isRequired && !evidence.some(({ text }) => ADVANCED_GRADE.test(text));
}

/** The kind of paper and its field must stand in one line. One that is under way is partly met. */
export function judgeCredential({ terms, topic }: Demand, background: Background): Verdict {
  const papers = papersAskedFor(terms);
  const anyField = judgePaper(papers, [], background);
  // Whether another field is "relevant" or "related" is for the user to judge.
  const isOpen = terms.some((term) => mentions(term, 'similar'));
  if (topic.lists.length === 0)
    return isOpen && papers.every((id) => id === 'qualification') ? atMost(PARTLY, anyField) : anyField;
  const verdict = judgeLists(topic, (subject) => judgePaper(papers, subject, background));
  if (verdict.score > 0) return lacksAdvancedGrade(terms, verdict) ? atMost(PARTLY, verdict) : verdict;
  // Having held the title suggests the papers, without showing them.
  const isTitle =
    papers.every((id) => WITH_THE_TITLE.includes(id)) &&
    terms.some(({ kind, ids }) => kind === 'occupation' && ids.length > 0);
  const practice =
    isTitle || terms.some((term) => mentions(term, 'experience'))
      ? judgeExperience(topic, background)
      : NOT_FOUND;
  if (practice.score === MET) return atMost(PARTLY, practice);
  return isOpen && !papers.includes('qualification') && !papers.includes('certificate')
    ? atMost(PARTLY, anyField)
    : NOT_FOUND;
}
