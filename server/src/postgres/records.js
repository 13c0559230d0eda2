export const records = (query) => ({
  /**
   * Writes each record that is newer than its stored copy, and gives their `{ type, id, seq }`.
   * No two may share a key. Raising the counter takes the user's lock until the write commits,
   * so a reader that has seen a number has seen every lower one.
   */
  putIfNewer(userId, changes) {
    return query(
      `WITH counter AS (
         UPDATE users SET last_seq = last_seq + $3 WHERE id = $1 RETURNING last_seq - $3 AS start
       )
       INSERT INTO records (user_id, type, id, seq, updated_at, local_day, body)
       SELECT $1, body->>'type', body->>'id', start + place, body->>'updatedAt',
              (body->>'localDay')::date, body
       FROM counter, jsonb_array_elements($2) WITH ORDINALITY AS change (body, place)
       ON CONFLICT (user_id, type, id) DO UPDATE
         SET seq = excluded.seq, updated_at = excluded.updated_at,
             local_day = excluded.local_day, body = excluded.body
         WHERE excluded.updated_at > records.updated_at
       RETURNING type, id, seq`,
      [userId, JSON.stringify(changes), changes.length],
    );
  },

  /** The stored records among these `{ type, id }`, deleted ones too. */
  async find(userId, keys) {
    const rows = await query(
      `SELECT body FROM unnest($2::text[], $3::text[]) AS wanted (type, id)
       JOIN records USING (type, id) WHERE user_id = $1`,
      [userId, keys.map(({ type }) => type), keys.map(({ id }) => id)],
    );
    return rows.map(({ body }) => body);
  },

  async onDays(userId, days) {
    const rows = await query(
      'SELECT body FROM records WHERE user_id = $1 AND local_day = ANY ($2)',
      [userId, days],
    );
    return rows.map(({ body }) => body);
  },

  /** What changed after a cursor, in order. A page may pass `bytes` by its last record. */
  async pageAfter(userId, cursor, { count, bytes }) {
    const rows = await query(
      `SELECT seq, body, "hasMore" FROM (
         SELECT seq, body, sum(bytes) OVER in_order - bytes AS bytes_before,
                lead(seq) OVER in_order IS NOT NULL AS "hasMore"
         FROM records WHERE user_id = $1 AND seq > $2
         WINDOW in_order AS (ORDER BY seq ROWS UNBOUNDED PRECEDING)
         ORDER BY seq LIMIT $3
       ) AS page WHERE bytes_before < $4 ORDER BY seq`,
      [userId, cursor, count, bytes],
    );
    const last = rows.at(-1) ?? { seq: cursor, hasMore: false };
    return { records: rows.map(({ body }) => body), cursor: last.seq, hasMore: last.hasMore };
  },
});
