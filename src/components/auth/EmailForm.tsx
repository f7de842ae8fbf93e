import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useSendMagicLink } from '../../hooks/useMagicLink';
import { layout } from '../../styles/metrics';
import { emailRule } from '../../types/formRules';
import { Button } from '../shared/Button';
import { FormField } from '../shared/FormField';
import { SignInFailure } from './SignInFailure';

const emailForm = z.object({ email: emailRule });

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function EmailForm({ email: earlier, onSent }: Props): ReactElement {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailForm),
    defaultValues: { email: earlier },
  });
  const send = useSendMagicLink();
  const submit = handleSubmit(({ email }) => {
    if (!send.isPending) send.mutate(email, { onSuccess: () => onSent(email) });
  });
  return (
    <View style={layout.stack}>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <SignInFailure error={send.error} />
      <Button mode="filled" label={t('signIn.send')} busy={send.isPending} onPress={submit} />
    </View>
  );
}
