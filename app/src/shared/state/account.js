import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** The signed-in user: `{ user, store, api, signOut, deleteAccount }`. */
export function useAccount() {
  return useContext(AccountContext);
}
