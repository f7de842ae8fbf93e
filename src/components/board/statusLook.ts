import type { Tone } from '../../styles/theme';
import type { JobStatus } from '../../types/job';

export const STATUS_LOOK: Record<JobStatus, { tone: Tone; icon: string }> = {
  saved: { tone: 'info', icon: 'bookmark-outline' },
  applying: { tone: 'warning', icon: 'pencil-outline' },
  applied: { tone: 'success', icon: 'send-check-outline' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};
