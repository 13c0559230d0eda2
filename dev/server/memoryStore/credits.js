export function ledger({ partOf }) {
  const entriesOf = (userId) => partOf(userId, 'ledger', []);
  return {
    async add(userId, entry) {
      const entries = entriesOf(userId);
      const isSame = ({ reason, refId }) => reason === entry.reason && refId === entry.refId;
      if (entries.some(isSame)) return false;
      entries.push(entry);
      return true;
    },

    balance: async (userId) => entriesOf(userId).reduce((sum, { delta }) => sum + delta, 0),

    all: async (userId) => [...entriesOf(userId)],
  };
}

export function aiRequests({ accounts, partOf }) {
  const requestsOf = (userId) => partOf(userId, 'aiRequests', new Map());
  return {
    async add(request) {
      const inFlight = { ...request, state: 'inFlight', outcome: null };
      requestsOf(request.userId).set(request.requestId, inFlight);
    },

    find: async (userId, requestId) => requestsOf(userId).get(requestId) ?? null,

    async end(userId, requestId, ending) {
      const requests = requestsOf(userId);
      requests.set(requestId, { ...requests.get(requestId), ...ending });
    },

    async inFlightBefore(cutoff) {
      return [...accounts.keys()]
        .flatMap((userId) => [...requestsOf(userId).values()])
        .filter(({ state, createdAt }) => state === 'inFlight' && createdAt <= cutoff);
    },
  };
}
