export const coachMessages = (query) => ({
  async add(userId, messages) {
    await query(
      `INSERT INTO coach_messages (user_id, id, role, persona, text, proposal, created_at)
       SELECT $1, * FROM json_to_recordset($2)
         AS message (id uuid, role text, persona text, text text, proposal json, "createdAt" timestamptz)`,
      [userId, JSON.stringify(messages)],
    );
  },

  /** The last `count` messages, or all of them, oldest first. `before` is a message's id. */
  async latest(userId, { count = null, before = null } = {}) {
    const newestFirst = await query(
      `SELECT id, role, persona, text, proposal, created_at AS "createdAt" FROM coach_messages
       WHERE user_id = $1 AND (
         $3::uuid IS NULL OR seq < (SELECT seq FROM coach_messages WHERE user_id = $1 AND id = $3)
       )
       ORDER BY seq DESC LIMIT $2`,
      [userId, count, before],
    );
    return newestFirst.reverse();
  },
});
