import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { SessionProvider, useSession } from '../../context/SessionContext';
import { useConsent } from '../../hooks/useConsent';
import { useSettings } from '../../hooks/useSettings';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { dismissToast, useFeedbackStore } from '../../store/feedback';
import { FONT_FILES } from '../../styles/fonts';
import { AppLook } from './AppLook';
import { AppRoutes } from './AppRoutes';
import { FirstLoadScreen } from './FirstLoadScreen';

void preventAutoHideAsync();

/** A question or a toast may quote the user who is leaving. */
function clearFeedback(): void {
  useFeedbackStore.getState().question?.answer(false);
  dismissToast();
}

function SignedInApp(): ReactElement {
  const { settings } = useSettings();
  const { answered } = useConsent();
  const accountLoaded = useSyncStatus((status) => status.accountLoaded);
  useEffect(() => clearFeedback, []);
  return (
    <AppLook appearance={settings.appearance} appLanguage={settings.appLanguage}>
      {accountLoaded ? <AppRoutes access={answered ? 'full' : 'firstRun'} /> : <FirstLoadScreen />}
    </AppLook>
  );
}

function App(): ReactElement | null {
  const session = useSession();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = session.status !== 'loading' && (fontsLoaded || !!fontError);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  if (session.status === 'signedIn') return <SignedInApp key={session.uid} />;
  return (
    <AppLook>
      <AppRoutes access="signedOut" />
    </AppLook>
  );
}

export function AppGate(): ReactElement {
  return (
    <SessionProvider>
      <App />
    </SessionProvider>
  );
}
