export function coachMessages({ partOf }) {
  const messagesOf = (userId) => partOf(userId, 'coachMessages', []);
  return {
    async add(userId, messages) {
      messagesOf(userId).push(...messages);
    },

    async latest(userId, { count = Infinity, before } = {}) {
      const messages = messagesOf(userId);
      const end = before ? messages.findIndex(({ id }) => id === before) : messages.length;
      return messages.slice(0, Math.max(0, end)).slice(-count);
    },
  };
}

export function coachCache({ partOf }) {
  const slotOf = (userId) => partOf(userId, 'coachCache', { kept: null });
  return {
    find: async (userId) => slotOf(userId).kept,

    async put(userId, kept) {
      slotOf(userId).kept = kept;
    },
  };
}
