import { randomUUID } from 'node:crypto';

export function users({ accounts }) {
  const withEmail = (email) => [...accounts.values()].find(({ user }) => user.email === email);
  return {
    async findOrAdd(user) {
      if (!withEmail(user.email)) accounts.set(user.id, { user, syncEpoch: randomUUID() });
      return withEmail(user.email).user;
    },

    findByEmail: async (email) => withEmail(email)?.user ?? null,

    async remove(userId) {
      accounts.delete(userId);
    },
  };
}

export function tokens({ accounts }) {
  const byHash = new Map();
  return {
    async add({ tokenHash, userId, expiresAt }) {
      byHash.set(tokenHash, { userId, expiresAt });
    },

    async find(tokenHash) {
      const token = byHash.get(tokenHash);
      const account = accounts.get(token?.userId);
      return account
        ? { expiresAt: token.expiresAt, syncEpoch: account.syncEpoch, user: account.user }
        : null;
    },

    async renew(tokenHash, expiresAt) {
      if (byHash.has(tokenHash)) byHash.get(tokenHash).expiresAt = expiresAt;
    },

    async remove(tokenHash) {
      byHash.delete(tokenHash);
    },

    async removeExpired(now) {
      for (const [tokenHash, { expiresAt }] of byHash) {
        if (expiresAt <= now) byHash.delete(tokenHash);
      }
    },
  };
}

export function signInCodes() {
  const byEmail = new Map();
  return {
    async countRequest(email, { now, resetsAt }) {
      const kept = byEmail.get(email);
      const count =
        kept && kept.resetsAt > now ? { requests: kept.requests + 1 } : { requests: 1, resetsAt };
      byEmail.set(email, { ...kept, ...count });
      return count.requests;
    },

    async replace(email, code) {
      if (byEmail.has(email)) Object.assign(byEmail.get(email), code, { guesses: 0 });
    },

    async countGuess(email) {
      const kept = byEmail.get(email);
      if (!kept?.codeHash) return null;
      kept.guesses += 1;
      return { salt: kept.salt, expiresAt: kept.expiresAt, guesses: kept.guesses };
    },

    async take(email, codeHash) {
      return byEmail.get(email)?.codeHash === codeHash && byEmail.delete(email);
    },

    async remove(email) {
      byEmail.delete(email);
    },

    async removeExpired(now) {
      for (const [email, { resetsAt, expiresAt = resetsAt }] of byEmail) {
        if (resetsAt <= now && expiresAt <= now) byEmail.delete(email);
      }
    },
  };
}

export function identities({ accounts, partOf }) {
  const identitiesOf = (userId) => partOf(userId, 'identities', new Map());
  const keyOf = ({ provider, subject }) => `${provider}/${subject}`;
  return {
    async emailOf(identity) {
      const holdsIt = ({ user }) => identitiesOf(user.id).has(keyOf(identity));
      return [...accounts.values()].find(holdsIt)?.user.email ?? null;
    },

    async put(userId, identity) {
      const kept = identitiesOf(userId).get(keyOf(identity));
      const refreshToken = identity.refreshToken ?? kept?.refreshToken ?? null;
      identitiesOf(userId).set(keyOf(identity), { ...identity, refreshToken });
    },

    all: async (userId) => [...identitiesOf(userId).values()],
  };
}
