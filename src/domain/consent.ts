import type { Consent } from '../types/account';

export function hasValidConsent(
  consent: Pick<Consent, 'aiGrantedAt' | 'aiWithdrawnAt'> | undefined,
): boolean {
  if (consent?.aiGrantedAt == null) return false;
  return consent.aiWithdrawnAt == null || consent.aiWithdrawnAt < consent.aiGrantedAt;
}
