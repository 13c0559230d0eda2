const COLUMNS = `user_id AS "userId", request_id AS "requestId", reason, cost, state, outcome,
  created_at AS "createdAt"`;

export const aiRequests = (query) => ({
  async add({ userId, requestId, reason, cost, createdAt }) {
    await query(
      `INSERT INTO ai_requests (user_id, request_id, reason, cost, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [userId, requestId, reason, cost, createdAt],
    );
  },

  async find(userId, requestId) {
    const [request] = await query(
      `SELECT ${COLUMNS} FROM ai_requests WHERE user_id = $1 AND request_id = $2`,
      [userId, requestId],
    );
    return request ?? null;
  },

  async end(userId, requestId, { state, outcome }) {
    await query(
      'UPDATE ai_requests SET state = $3, outcome = $4 WHERE user_id = $1 AND request_id = $2',
      [userId, requestId, state, JSON.stringify(outcome)],
    );
  },

  inFlightBefore(cutoff) {
    return query(
      `SELECT ${COLUMNS} FROM ai_requests
       WHERE state = 'inFlight' AND created_at <= $1`,
      [cutoff],
    );
  },
});
