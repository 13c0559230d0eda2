import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useAccount } from './account.js';

const ignoreChanges = () => () => {};

/** A new object after each change. The logbook in it is not, so memoize on the whole state. */
export function useStoreState() {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** For screens that read all of history: a save made on another screen does not redraw them. */
export function useStoreStateWhileFocused() {
  const { store } = useAccount();
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, store.getState);
}

export function useLogbook() {
  return useStoreState().logbook;
}

/** Redraws only when the profile changes. */
export function useProfile() {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, () => store.getState().logbook.profile());
}
