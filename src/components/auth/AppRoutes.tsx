import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SIGNED_IN_ROUTES } from './signedInRoutes';

interface Props {
  access: 'signedOut' | 'firstRun' | 'full';
}

/** A route that is closed leads to the first one that is open. */
export function AppRoutes({ access }: Props): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={access === 'full'}>
        {SIGNED_IN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={access !== 'signedOut'}>
        <Stack.Screen name="consent" />
      </Stack.Protected>
      <Stack.Protected guard={access === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Screen name="settings/privacy" />
    </Stack>
  );
}
