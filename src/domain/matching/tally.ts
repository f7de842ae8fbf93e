import type { MatchStatus, RequirementMatch } from './match';

export interface Tally {
  met: number;
  /** Without the personal qualities. */
  total: number;
  fit: 'strong' | 'fair' | 'weak';
}

const STRONG_FROM = 2 / 3;
const FAIR_FROM = 1 / 3;

/** The plain count, as in "7 of 10". */
export function tally(matches: readonly RequirementMatch[]): Tally {
  const count = (status: MatchStatus): number => matches.filter((match) => match.status === status).length;
  const total = matches.length - count('personal');
  const share = count('met') / total;
  return {
    met: count('met'),
    total,
    fit: share >= STRONG_FROM ? 'strong' : share >= FAIR_FROM ? 'fair' : 'weak',
  };
}
