export const recordHolders = (query) => ({
  async find(userId) {
    const [kept] = await query(
      'SELECT seq AS cursor, records FROM record_holders WHERE user_id = $1',
      [userId],
    );
    return kept ?? null;
  },

  async put(userId, { cursor, records }) {
    await query(
      `INSERT INTO record_holders (user_id, seq, records) VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE SET seq = $2, records = $3`,
      [userId, cursor, JSON.stringify(records)],
    );
  },
});
