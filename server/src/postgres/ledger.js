export const ledger = (query) => ({
  /** Call under the user's lock. False, and no entry, if one has this reason and `refId`. */
  async add(userId, { delta, reason, refId, createdAt }) {
    const added = await query(
      `INSERT INTO credit_ledger (user_id, delta, reason, ref_id, created_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (ref_id, reason, user_id) DO NOTHING
       RETURNING id`,
      [userId, delta, reason, refId, createdAt],
    );
    return added.length > 0;
  },

  async balance(userId) {
    const [{ balance }] = await query(
      'SELECT coalesce(sum(delta), 0) AS balance FROM credit_ledger WHERE user_id = $1',
      [userId],
    );
    return balance;
  },

  /** Up to `count` entries, oldest first. Ids rise, and are all above 0. */
  after(userId, id, count) {
    return query(
      `SELECT id, delta, reason, ref_id AS "refId", created_at AS "createdAt" FROM credit_ledger
       WHERE user_id = $1 AND id > $2 ORDER BY id LIMIT $3`,
      [userId, id, count],
    );
  },
});
