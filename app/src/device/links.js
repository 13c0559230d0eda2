import { addEventListener, getInitialURL } from 'expo-linking';

export const links = {
  /** The listener gets the link that started the app, and each one that comes while it runs. */
  subscribe(listener) {
    getInitialURL().then((url) => url && listener(url));
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
