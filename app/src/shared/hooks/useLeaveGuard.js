import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToConfirm } from '../utils/dialogs.js';

/**
 * Asks before a screen with unsaved input closes. Gives `leaveAfter(saving)`, which closes it
 * without asking once that save has succeeded.
 */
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

  return async function leaveAfter(saving, leave = navigation.goBack) {
    if (!(await saving)) return;
    isAllowed.current = true;
    if (navigation.isFocused()) leave();
  };
}
