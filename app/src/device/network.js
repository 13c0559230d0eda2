import { addEventListener } from '@react-native-community/netinfo';

export const network = {
  /** Until the phone knows, `isConnected` is null, and it is worth trying. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
