export const identities = (query) => ({
  /** The address of the account that this identity signs in to, or null. */
  async emailOf({ provider, subject }) {
    const [user] = await query(
      `SELECT email FROM identities JOIN users ON users.id = user_id
       WHERE provider = $1 AND subject = $2`,
      [provider, subject],
    );
    return user?.email ?? null;
  },

  /** A null `refreshToken` leaves the stored one in place. */
  async put(userId, { provider, subject, refreshToken }) {
    await query(
      `INSERT INTO identities (user_id, provider, subject, refresh_token) VALUES ($1, $2, $3, $4)
       ON CONFLICT (provider, subject)
       DO UPDATE SET refresh_token = coalesce($4, identities.refresh_token)`,
      [userId, provider, subject, refreshToken],
    );
  },

  all(userId) {
    return query(
      `SELECT provider, subject, refresh_token AS "refreshToken" FROM identities
       WHERE user_id = $1`,
      [userId],
    );
  },
});
