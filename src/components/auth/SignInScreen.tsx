import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useSignInWithMail } from '../../hooks/useMagicLink';
import { layout } from '../../styles/metrics';
import { MAGIC_LINK_MINUTES } from '../../types/callables/magicLink';
import { reasonOf } from '../../types/refusal';
import { Button } from '../shared/Button';
import { Loading } from '../shared/Loading';
import { Notice } from '../shared/Notice';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { GoogleButton } from './GoogleButton';
import { PlainPage } from './PlainPage';
import { SignInFailure } from './SignInFailure';
import { Welcome } from './Welcome';

const CONNECTION_FAILURES = ['offline', 'unreachable', 'timeout'] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { config, SignInOptions } = useServices();
  const session = useSession();
  const [mail, setMail] = useState({ email: '', sent: false });
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { mutate: openLink, reset, error, isPending, isSuccess } = useSignInWithMail();
  useEffect(() => {
    if (token) openLink({ token });
  }, [token, openLink]);

  function showSent(email: string): void {
    reset();
    setMail({ email, sent: true });
  }

  if (isPending || isSuccess) {
    return (
      <PlainPage>
        <Loading message={t('signIn.opening')} />
      </PlainPage>
    );
  }

  const googleClientId = Platform.select(config.google);
  return (
    <PlainPage>
      {mail.sent ? (
        <Welcome
          title={t('code.title')}
          text={t('code.text', { email: mail.email, minutes: MAGIC_LINK_MINUTES })}
        />
      ) : (
        <Welcome title={t('signIn.title')} text={t('signIn.promise')} />
      )}
      {session.status === 'signedOut' && session.accountDeleted && !mail.email && (
        <Notice tone="success" message={t('signIn.accountDeleted')} />
      )}
      <SignInFailure error={error} />
      {token && reasonOf(error, CONNECTION_FAILURES) !== 'failed' ? (
        <Button icon="refresh" label={t('common:retry')} onPress={() => openLink({ token })} />
      ) : null}
      {mail.sent ? (
        <CodeForm email={mail.email} onOtherAddress={() => setMail({ ...mail, sent: false })} />
      ) : (
        <View style={layout.stack}>
          <EmailForm email={mail.email} onSent={showSent} />
          {googleClientId ? <GoogleButton clientId={googleClientId} /> : null}
          {SignInOptions && <SignInOptions />}
          <Button mode="text" label={t('privacyLink')} onPress={() => router.push('/settings/privacy')} />
        </View>
      )}
    </PlainPage>
  );
}
