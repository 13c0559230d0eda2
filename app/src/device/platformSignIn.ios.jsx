import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

function Button({ onPress }) {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={20}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export const platformSignIn = {
  provider: 'apple',
  Button,
  isAvailable: () => Apple.isAvailableAsync(),

  /** Gives what the backend verifies, or null if the user cancels. */
  async signIn() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await Apple.signInAsync({
        requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return { provider: 'apple', idToken: identityToken, authorizationCode, nonce };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};

const styles = StyleSheet.create({
  button: { height: 56 },
});
