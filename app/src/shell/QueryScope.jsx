import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

const DEFAULTS = {
  queries: { gcTime: Infinity },
  // What the user has asked for fails at once when offline, and does not wait to happen later.
  mutations: { networkMode: 'always', gcTime: 0 },
};

export function QueryScope({ children }) {
  const [client] = useState(() => new QueryClient({ defaultOptions: DEFAULTS }));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
