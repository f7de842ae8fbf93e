import { randomUUID } from 'node:crypto';
import { matchRequirements, type MatchStatus } from '../../src/domain/matching/match';
import type { ProfileDraft } from '../../src/types/profile';
import { createProfileFromDraft } from '../logins/createProfileFromDraft';

interface Question {
  profile: ProfileDraft;
  requirement: string;
  today: string;
}

/** A personal quality has no evidence, so it is answered as missing. */
export function answer({ profile, requirement, today }: Question): {
  status: Exclude<MatchStatus, 'personal'>;
} {
  const [match] = matchRequirements(
    [requirement],
    createProfileFromDraft(profile, 'inspect', randomUUID, 0),
    today,
  );
  return { status: !match || match.status === 'personal' ? 'missing' : match.status };
}
