/** Query options for something on the phone: it needs no network, and a failure shows at once. */
export const READ_ONCE = { networkMode: 'always', staleTime: Infinity, retry: false };
