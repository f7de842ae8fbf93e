import type { MatchStatus, RequirementMatch } from './match';

export interface Tally {
  met: number;
  /** Without the personal qualities. */
  total: number;
  fit: 'strong' | 'fair' | 'weak';
}

const STRONG_FROM = 0.7;
const FAIR_FROM = 0.4;

/** The plain count, as in "7 of 10". For the fit alone, a requirement that is partly met counts half. */
export function tally(matches: readonly RequirementMatch[]): Tally {
  const count = (status: MatchStatus): number => matches.filter((match) => match.status === status).length;
  const total = matches.length - count('personal');
  const share = (count('met') + count('partial') / 2) / total;
  return {
    met: count('met'),
    total,
    fit: share >= STRONG_FROM ? 'strong' : share >= FAIR_FROM ? 'fair' : 'weak',
  };
}
