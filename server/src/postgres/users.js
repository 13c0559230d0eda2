const COLUMNS = 'id, email, created_at AS "createdAt"';

export const users = (query) => ({
  /** Gives the user who has this address: the one passed in, if nobody had it. */
  async findOrAdd({ id, email, createdAt }) {
    const [user] = await query(
      `INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
       RETURNING ${COLUMNS}`,
      [id, email, createdAt],
    );
    return user;
  },

  async findByEmail(email) {
    const [user] = await query(`SELECT ${COLUMNS} FROM users WHERE email = $1`, [email]);
    return user ?? null;
  },

  /** Removes the user and every row that is theirs. */
  async remove(userId) {
    await query('DELETE FROM users WHERE id = $1', [userId]);
  },
});
