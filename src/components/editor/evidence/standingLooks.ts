import type { Standing } from '../../../domain/editing/evidence';
import type { Tone } from '../../../styles/theme';

export const STANDING_LOOKS: Record<Standing, { tone: Tone; icon: string }> = {
  written: { tone: 'success', icon: 'check-decagram-outline' },
  mended: { tone: 'warning', icon: 'wrench-outline' },
  own_words: { tone: 'warning', icon: 'format-quote-close' },
  copied: { tone: 'neutral', icon: 'format-quote-close' },
  user: { tone: 'neutral', icon: 'pencil-outline' },
  from_job: { tone: 'neutral', icon: 'briefcase-outline' },
};

export const OMITTED_LOOK = { tone: 'warning', icon: 'minus-circle-outline' } as const;
