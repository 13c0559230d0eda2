import { plural, setText } from '@platespeak/rules/setText';
import { Notice } from '#src/shared/components/index.js';
import { useIsOnline } from '#src/shared/hooks/index.js';
import { useAccount } from '#src/shared/state/index.js';
import { showError } from '#src/shared/utils/toasts.js';

function rejectionText({ record, reason }) {
  if (!record) return reason;
  const what = record.name ?? (record.type === 'setEntry' ? setText(record) : 'A change');
  return `${[what, record.localDay].filter(Boolean).join(', ')}: ${reason}`;
}

export function SyncNotices({ unsentCount, rejected }) {
  const { store } = useAccount();
  const isOnline = useIsOnline();
  const waiting = unsentCount > 0 ? ' Your changes are saved on this phone, and will sync.' : '';

  return (
    <>
      {!isOnline && (
        <Notice
          tone="offline"
          title="You are offline"
          message={`Logging by hand still works.${waiting}`}
        />
      )}
      {rejected.length > 0 && (
        <Notice
          tone="error"
          title={`${plural(rejected.length, 'change')} could not be synced`}
          message={rejected.map(rejectionText).join('\n')}
          action={{ label: 'Dismiss', onPress: () => store.dismissRejected().catch(showError) }}
        />
      )}
    </>
  );
}
