const BALANCE = `coalesce(
  (SELECT balance FROM credit_ledger WHERE user_id = $1 ORDER BY id DESC LIMIT 1), 0
)`;

export const ledger = (query) => ({
  /** Call under the user's lock. False, and no entry, if one has this reason and `refId`. */
  async add(userId, { delta, reason, refId, createdAt }) {
    const added = await query(
      `INSERT INTO credit_ledger (user_id, delta, balance, reason, ref_id, created_at)
       VALUES ($1, $2, ${BALANCE} + $2, $3, $4, $5)
       ON CONFLICT (ref_id, reason, user_id) DO NOTHING
       RETURNING id`,
      [userId, delta, reason, refId, createdAt],
    );
    return added.length > 0;
  },

  async balance(userId) {
    const [{ balance }] = await query(`SELECT ${BALANCE} AS balance`, [userId]);
    return balance;
  },

  /** Oldest first. */
  all(userId) {
    return query(
      `SELECT delta, reason, ref_id AS "refId", created_at AS "createdAt" FROM credit_ledger
       WHERE user_id = $1 ORDER BY id`,
      [userId],
    );
  },
});
