import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../utils/dialogs.js';

/** Asks before a screen with unsaved input closes. After a save, call the result, then leave. */
export function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const isAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isAllowed.current ||
      (await askToConfirm({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        cancelLabel: 'Keep editing',
        confirmLabel: 'Discard',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isAllowed.current = true;
  };
}
