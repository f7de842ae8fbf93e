import { useMutation } from '@tanstack/react-query';
import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../src/components/shared/Button';
import { Field } from '../../src/components/shared/Field';
import { Notice } from '../../src/components/shared/Notice';
import { Panel } from '../../src/components/shared/Panel';
import { useServices } from '../../src/context/ServicesContext';
import { layout } from '../../src/styles/metrics';
import { TEST_LOGINS } from './logins';

/** Stands in for Google: the Auth emulator takes an unsigned ID token for any address. */
export function TestLogins(): ReactElement {
  const { auth } = useServices().firebase;
  const [address, setAddress] = useState('');
  const signIn = useMutation({
    mutationFn: (email: string) =>
      signInWithCredential(
        auth,
        GoogleAuthProvider.credential(JSON.stringify({ sub: email, email, email_verified: true })),
      ),
  });
  return (
    <Panel>
      <Text variant="titleSmall">Test logins (development only)</Text>
      <View style={layout.wrapRow}>
        {Object.values(TEST_LOGINS).map(({ email, label }) => (
          <Button key={email} grow label={label} onPress={() => signIn.mutate(email)} />
        ))}
      </View>
      <Field
        label="Test Google account"
        hint="Type any address and press Enter."
        autoCapitalize="none"
        inputMode="email"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => signIn.mutate(address.trim())}
      />
      {signIn.error && <Notice tone="error" message={signIn.error.message} />}
    </Panel>
  );
}
