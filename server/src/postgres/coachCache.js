export const coachCache = (query) => ({
  async find(userId) {
    const [row] = await query('SELECT kept FROM coach_cache WHERE user_id = $1', [userId]);
    return row?.kept ?? null;
  },

  async put(userId, kept) {
    await query(
      `INSERT INTO coach_cache (user_id, kept) VALUES ($1, $2)
       ON CONFLICT (user_id) DO UPDATE SET kept = $2`,
      [userId, JSON.stringify(kept)],
    );
  },
});
