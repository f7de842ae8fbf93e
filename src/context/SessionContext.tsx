import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Sessions, type Session } from '../services/auth/sessions';
import type { UserSession } from '../services/auth/userSession';
import { useServices } from './ServicesContext';

type AccountActions = Pick<Sessions, 'signOut' | 'deleteAccount'>;

const SessionContext = createContext<Session>({ status: 'loading' });
const AccountActionsContext = createContext<AccountActions | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [sessions] = useState(() => new Sessions(services));
  const [signedOutClient] = useState(() => new QueryClient());
  useEffect(() => sessions.start(), [sessions]);
  const session = useStore(sessions.current);
  if (session.status === 'loading' && session.error) throw session.error;
  return (
    <AccountActionsContext value={sessions}>
      <SessionContext value={session}>
        <QueryClientProvider client={session.status === 'signedIn' ? session.queryClient : signedOutClient}>
          {children}
        </QueryClientProvider>
      </SessionContext>
    </AccountActionsContext>
  );
}

export function useSession(): Session {
  return use(SessionContext);
}

export function useUserSession(): UserSession {
  const session = useSession();
  if (session.status !== 'signedIn')
    throw new Error('This screen needs a signed-in user: list its route in AppRoutes.');
  return session;
}

export function useAccountActions(): AccountActions {
  const actions = use(AccountActionsContext);
  if (!actions) throw new Error('The app was rendered without SessionProvider.');
  return actions;
}
