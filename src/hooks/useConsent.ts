import { hasValidConsent } from '../domain/consent';
import { answerConsent } from '../domain/consentAnswer';
import { useRecords } from './useRecords';
import { useUserData } from './useUserData';

interface ConsentState {
  granted: boolean;
  grantedAt: number | null;
  /** The user has been asked, on this device or another. */
  answered: boolean;
  grant: () => Promise<void>;
  /** Also records a "Not now". */
  withdraw: () => Promise<void>;
}

export function useConsent(): ConsentState {
  const { uid, get, save } = useUserData();
  const [consent] = useRecords('consent');
  const answer = (granted: boolean): Promise<void> =>
    save('consent', { id: uid, userId: uid, ...answerConsent(get('consent', uid), granted, Date.now()) });
  return {
    granted: hasValidConsent(consent),
    grantedAt: consent?.aiGrantedAt ?? null,
    answered: !!consent,
    grant: () => answer(true),
    withdraw: () => answer(false),
  };
}
