import { useQuery } from '@tanstack/react-query';
import { useHealthSync } from '#src/features/health/index.js';
import { OnboardingScreen } from '#src/features/onboarding/index.js';
import { useWidgetUpdates } from '#src/features/widget/index.js';
import { useAutomaticFinish, useRestCue } from '#src/features/workouts/index.js';
import { Button, Loading } from '#src/shared/components/index.js';
import { NEEDS_CONNECTION } from '#src/shared/copy/labels.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { useAccount, useProfile, useStoreState } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';
import { FailureScreen } from './FailureScreen.jsx';
import { READ_ONCE } from './readOnce.js';
import { RootStack } from './RootStack.jsx';
import { useSync } from './useSync.js';

function useLoading(name, load) {
  return useQuery({ ...READ_ONCE, queryKey: [name], queryFn: () => load().then(() => true) });
}

/** What goes on whichever screen is open. */
function BackgroundWork() {
  useAutomaticFinish();
  useRestCue();
  useHealthSync();
  useWidgetUpdates();
  return null;
}

/** Only the server can say that an account is new. Asking sooner could overwrite its profile. */
function FirstVisit({ sync }) {
  const { hasSynced } = useStoreState();
  const { signOut } = useAccount();
  const isOnline = useIsOnline();
  if (hasSynced) return <OnboardingScreen />;
  if (isOnline && !sync.error) return <Loading message="Getting your account…" />;
  return (
    <FailureScreen message={sync.error?.message ?? NEEDS_CONNECTION} onRetry={sync.retry}>
      <Button compact variant="quiet" label="Sign out" onPress={() => signOut().catch(showError)} />
    </FailureScreen>
  );
}

export function SignedInApp({ logLink }) {
  const { store } = useAccount();
  const { onboardedAt } = useProfile();
  const recent = useLoading('recentDays', store.load);
  const history = useLoading('history', store.loadHistory);
  const sync = useSync();

  const error = recent.error ?? history.error;
  if (error) {
    return (
      <FailureScreen
        message={error.message}
        onRetry={() => Promise.all([recent.refetch(), history.refetch()])}
      />
    );
  }
  if (!recent.data) return <Loading message="Opening your log…" />;
  if (!onboardedAt) return <FirstVisit sync={sync} />;
  return (
    <>
      <BackgroundWork />
      <RootStack logLink={logLink} />
    </>
  );
}
