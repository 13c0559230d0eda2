import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, Logo, Screen, TextField } from '#src/shared/components/index.js';
import { colors, layout, space, text } from '#src/shared/theme/index.js';
import { useSignIn } from '../hooks/useSignIn.js';

const CODE_LENGTH = 6;

export function SignInScreen({ onSignedIn }) {
  const signIn = useSignIn(onSignedIn);
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const { sentTo, isBusy, problem, PlatformButton } = signIn;

  function typeCode(typed) {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) signIn.verify(digits);
  }

  function sendCode() {
    setCode('');
    signIn.sendCode(email);
  }

  const footer = sentTo ? (
    <Button label="Sign in" busy={isBusy} onPress={() => signIn.verify(code)} />
  ) : (
    <Button label="Send me a code" busy={isBusy} onPress={sendCode} />
  );

  return (
    <Screen footer={footer}>
      <View style={styles.brand}>
        <Logo size={88} />
        <Text role="heading" style={text.tabTitle}>
          Platespeak
        </Text>
        <Text style={[text.body, styles.promise]}>
          Say a set or a meal, and it is logged. Your trainer answers aloud.
        </Text>
      </View>
      {sentTo ? (
        <View key="code" style={layout.stack}>
          <Text style={text.detail}>We sent a six-digit code to {sentTo}.</Text>
          <TextField
            label="Code"
            autoFocus
            autoComplete="one-time-code"
            inputMode="numeric"
            inputStyle={styles.code}
            value={code}
            error={problem}
            onChangeText={typeCode}
          />
          <Button
            compact
            variant="quiet"
            label="Send a new code"
            disabled={isBusy}
            onPress={sendCode}
          />
          <Button
            compact
            variant="quiet"
            label="Use another address"
            onPress={signIn.changeAddress}
          />
        </View>
      ) : (
        <View key="email" style={styles.ways}>
          {PlatformButton && <PlatformButton onPress={signIn.signInWithPlatform} />}
          <TextField
            label="E-mail address"
            placeholder="name@example.com"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            value={email}
            error={problem}
            onChangeText={setEmail}
            onSubmitEditing={sendCode}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  promise: { color: colors.secondary, textAlign: 'center' },
  ways: { gap: space.md },
  code: { ...text.figure, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
