import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Everything that touches the outside, as the entry point handed it in. */
export function useServices() {
  return useContext(ServicesContext);
}
