export const tokens = (query) => ({
  async add({ tokenHash, userId, expiresAt }) {
    await query(
      `INSERT INTO tokens (token_hash, user_id, expires_at)
       VALUES ($1, $2, $3)`,
      [tokenHash, userId, expiresAt],
    );
  },

  async find(tokenHash) {
    const [row] = await query(
      `SELECT expires_at AS "expiresAt", sync_epoch AS "syncEpoch",
              id, email, created_at AS "createdAt"
       FROM tokens JOIN users ON users.id = user_id
       WHERE token_hash = $1`,
      [tokenHash],
    );
    if (!row) return null;
    const { expiresAt, syncEpoch, ...user } = row;
    return { expiresAt, syncEpoch, user };
  },

  async renew(tokenHash, expiresAt) {
    await query('UPDATE tokens SET expires_at = $2 WHERE token_hash = $1', [tokenHash, expiresAt]);
  },

  async remove(tokenHash) {
    await query('DELETE FROM tokens WHERE token_hash = $1', [tokenHash]);
  },

  async removeExpired(now) {
    await query('DELETE FROM tokens WHERE expires_at <= $1', [now]);
  },
});
