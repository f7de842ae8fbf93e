import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSendMagicLink, useSignInWithMail } from '../../hooks/useMagicLink';
import { layout } from '../../styles/metrics';
import { SIGN_IN_CODE_LENGTH } from '../../types/callables/magicLink';
import { Button } from '../shared/Button';
import { Field } from '../shared/Field';
import { Notice } from '../shared/Notice';
import { SignInFailure } from './SignInFailure';

interface Props {
  email: string;
  onOtherAddress: () => void;
}

/** The way in when the mail is read on another device. */
export function CodeForm({ email, onOtherAddress }: Props): ReactElement {
  const { t } = useTranslation('account');
  const [typed, setTyped] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const signIn = useSignInWithMail();
  const resend = useSendMagicLink();
  const code = typed.replace(/\D/g, '');
  const complete = code.length === SIGN_IN_CODE_LENGTH;
  const busy = signIn.isPending || signIn.isSuccess;

  function submit(): void {
    setSubmitted(true);
    resend.reset();
    // The server allows few tries, so none is spent on a code that cannot be right.
    if (complete && !busy) signIn.mutate({ email, code });
  }

  function sendAgain(): void {
    signIn.reset();
    resend.mutate(email);
  }

  return (
    <View style={layout.stack}>
      <Field
        label={t('code.label')}
        hint={t('code.hint')}
        error={submitted && !complete ? t('code.incomplete', { digits: SIGN_IN_CODE_LENGTH }) : undefined}
        value={typed}
        onChangeText={setTyped}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <SignInFailure error={signIn.error ?? resend.error} />
      {resend.isSuccess && <Notice tone="success" message={t('code.sentAgain')} />}
      <Button mode="filled" label={t('code.submit')} busy={busy} onPress={submit} />
      <View style={[layout.wrapRow, styles.others]}>
        <Button mode="text" label={t('code.sendAgain')} busy={resend.isPending} onPress={sendAgain} />
        <Button mode="text" label={t('code.otherAddress')} onPress={onOtherAddress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 20, letterSpacing: 4 },
  others: { justifyContent: 'center' },
});
