import { focusManager, onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignInScreen } from '#src/features/signIn/index.js';
import { ServicesContext } from '#src/shared/state/index.js';
import { colors } from '#src/shared/theme/index.js';
import { AccountProvider } from './AccountProvider.jsx';
import { ErrorBoundary } from './ErrorBoundary.jsx';
import { FailureScreen } from './FailureScreen.jsx';
import { QueryScope } from './QueryScope.jsx';
import { SignedInApp } from './SignedInApp.jsx';
import { Toasts } from './Toasts.jsx';
import { useLogLink } from './useLogLink.js';
import { useSession } from './useSession.js';

function SessionGate() {
  const { session, error, retry, begin, end } = useSession();
  const logLink = useLogLink();

  if (error) {
    return (
      <FailureScreen message="Your sign-in could not be read from this phone." onRetry={retry} />
    );
  }
  if (session === undefined) return null;
  if (session === null) return <SignInScreen onSignedIn={begin} />;
  return (
    // Nothing that one account has fetched is there for the next.
    <QueryScope key={session.token}>
      <AccountProvider session={session} onEnded={end}>
        <SignedInApp logLink={logLink} />
      </AccountProvider>
    </QueryScope>
  );
}

/** `services` is everything that touches the outside. docs/architecture.md lists it. */
export function App({ services }) {
  useEffect(() => {
    onlineManager.setEventListener(services.network.subscribe);
    focusManager.setEventListener(services.appState.subscribe);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <QueryScope>
                <SessionGate />
              </QueryScope>
            </ErrorBoundary>
            <Toasts />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
