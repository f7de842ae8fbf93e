import { useMutation } from '@tanstack/react-query';
import { exchangeCodeAsync, type AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { discovery, useIdTokenAuthRequest } from 'expo-auth-session/providers/google';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useServices } from '../../context/ServicesContext';
import { signInWithGoogle } from '../../services/auth/signIn';
import { layout } from '../../styles/metrics';
import { Refusal } from '../../types/refusal';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { SignInFailure } from './SignInFailure';

// In a browser, Google sends its pop-up back to the sign-in route, which hands the answer over and closes.
maybeCompleteAuthSession();

/** Null where the user backed out. A browser gets the ID token at once; a phone gets a code to exchange for it. */
async function idTokenOf(request: AuthRequest, result: AuthSessionResult): Promise<string | null> {
  if (!('params' in result) || result.params.error === 'access_denied') return null;
  const { id_token: given, code } = result.params;
  if (result.type === 'error') throw new Refusal('failed');
  if (given) return given;
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const exchange = { clientId, redirectUri, code: code ?? '', extraParams: { code_verifier: codeVerifier } };
  const { idToken } = await exchangeCodeAsync(exchange, discovery);
  if (!idToken) throw new Refusal('failed');
  return idToken;
}

export function GoogleButton({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  // The hook's own exchange drops a failure, which would leave the user with no answer.
  const [request, , prompt] = useIdTokenAuthRequest(
    { clientId, selectAccount: true, shouldAutoExchangeCode: false },
    { path: 'sign-in' },
  );
  const signIn = useMutation({
    networkMode: 'always',
    async mutationFn(answer: Promise<AuthSessionResult>) {
      const idToken = request && (await idTokenOf(request, await answer));
      if (idToken) await signInWithGoogle(firebase, idToken);
    },
  });
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Divider style={layout.fill} />
        <Hint>{t('signIn.or')}</Hint>
        <Divider style={layout.fill} />
      </View>
      <SignInFailure error={signIn.error} />
      <Button
        icon="google"
        label={t('signIn.google')}
        disabled={!request}
        busy={signIn.isPending}
        onPress={() => signIn.mutate(prompt())}
      />
    </View>
  );
}
