import type { Consent } from '../types/account';

type Instants = Pick<Consent, 'aiGrantedAt' | 'aiWithdrawnAt'>;

/** The answer is stamped later than both earlier ones, so it holds whatever the device's clock says. */
export function answerConsent(earlier: Instants | undefined, granted: boolean, now: number): Instants {
  const { aiGrantedAt = null, aiWithdrawnAt = null } = earlier ?? {};
  const at = Math.max(now, (aiGrantedAt ?? 0) + 1, (aiWithdrawnAt ?? 0) + 1);
  if (granted) return { aiGrantedAt: at, aiWithdrawnAt };
  return { aiGrantedAt, aiWithdrawnAt: aiGrantedAt === null ? aiWithdrawnAt : at };
}
