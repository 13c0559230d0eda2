import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';

const webClientId = () => process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

function Button({ onPress }) {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export const platformSignIn = {
  provider: 'google',
  Button,
  isAvailable: async () => Boolean(webClientId()),

  /** Gives what the backend verifies, or null if the user cancels. */
  async signIn() {
    GoogleSignin.configure({ webClientId: webClientId() });
    await GoogleSignin.hasPlayServices();
    // Otherwise Google would pick the last account again without asking.
    await GoogleSignin.signOut();
    const { type, data } = await GoogleSignin.signIn();
    return type === 'success' ? { provider: 'google', idToken: data.idToken } : null;
  },
};

const styles = StyleSheet.create({
  button: { width: '100%', height: 56 },
});
