import type { MatchStatus } from '../../domain/matching/match';
import type { Tally } from '../../domain/matching/tally';
import type { Tone } from '../../styles/theme';

interface Look {
  tone: Tone;
  icon: string;
}

export const STATUS_LOOKS: Record<MatchStatus, Look> = {
  met: { tone: 'success', icon: 'check-circle' },
  partial: { tone: 'warning', icon: 'circle-half-full' },
  missing: { tone: 'error', icon: 'circle-outline' },
  personal: { tone: 'neutral', icon: 'account-heart-outline' },
};

export const FIT_LOOKS: Record<Tally['fit'], Look> = {
  strong: { tone: 'success', icon: 'check-decagram-outline' },
  fair: { tone: 'warning', icon: 'circle-half-full' },
  weak: { tone: 'neutral', icon: 'circle-slice-1' },
};
