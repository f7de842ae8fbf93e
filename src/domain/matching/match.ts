import type { FullProfile } from '../../types/profile';
import { remember } from '../text/remember';
import { profileTexts, readBackground, type Background } from './background';
import { judgeCredential } from './credentials';
import { readDemands, type Demand } from './demands';
import { judgeDriving } from './driving';
import { judgeExperience } from './experience';
import { judgeLanguages } from './languages';
import { judgeStudies } from './studies';
import { allOf, atMost, MET, PARTLY, type Evidence, type Verdict } from './verdict';
import { judgeYears } from './years';

/** `personal` is a quality or a condition that no profile could show. It stays out of the count. */
export type MatchStatus = 'met' | 'partial' | 'missing' | 'personal';

export interface RequirementMatch {
  requirement: string;
  status: MatchStatus;
  evidence: Evidence[];
}

const RELEVANT = /relevant|similar|related|lignende/i;
const LEAST_PARTIAL = 0.4;
const MOST_EVIDENCE = 3;
const REMEMBERED_CHARACTERS = 400_000;

function judge(demand: Demand, background: Background, today: string): Verdict {
  const { kind, terms, topic, years } = demand;
  if (kind === 'language') return judgeLanguages(terms, background);
  if (kind === 'driving') return judgeDriving(terms, background);
  if (kind === 'studies') return judgeStudies(topic, background);
  if (kind === 'credential') return judgeCredential(demand, background);
  return years === null ? judgeExperience(topic, background) : judgeYears(years, topic, background, today);
}

/** Any job or degree would do for "five years of relevant experience", so only the user's own word meets it. */
function leftToUser({ terms, topic }: Demand, verdict: Verdict): Verdict {
  const isUnsaid = topic.lists.length === 0 && terms.some(({ lower }) => RELEVANT.test(lower));
  return isUnsaid && !verdict.evidence.some(({ text }) => RELEVANT.test(text))
    ? atMost(PARTLY, verdict)
    : verdict;
}

export function matchRequirement(
  requirement: string,
  background: Background,
  today: string,
): RequirementMatch {
  const demands = readDemands(requirement);
  if (demands.length === 0) return { requirement, status: 'personal', evidence: [] };
  const { score, evidence } = allOf(
    demands.map((demand) => leftToUser(demand, judge(demand, background, today))),
  );
  if (score < LEAST_PARTIAL || evidence.length === 0) return { requirement, status: 'missing', evidence: [] };
  return {
    requirement,
    status: score === MET ? 'met' : 'partial',
    evidence: evidence.slice(0, MOST_EVIDENCE),
  };
}

const matchers = new WeakMap<
  FullProfile,
  { today: string; match: (requirement: string) => RequirementMatch }
>();

/** How the profile answers each requirement. One profile object is read once, and its answers are kept. */
export function matchRequirements(
  requirements: readonly string[],
  profile: FullProfile,
  today: string,
): RequirementMatch[] {
  if (requirements.length === 0) return [];
  let matcher = matchers.get(profile);
  if (matcher?.today !== today) {
    const background = readBackground(profileTexts(profile), today);
    const match = remember(
      (requirement) => matchRequirement(requirement, background, today),
      REMEMBERED_CHARACTERS,
    );
    matcher = { today, match };
    matchers.set(profile, matcher);
  }
  return requirements.map(matcher.match);
}
