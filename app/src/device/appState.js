import { AppState } from 'react-native';

export const appState = {
  /** Tells the listener whether the app is in front. iOS is only 'inactive' behind a dialog. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
