export const signInCodes = (query) => ({
  /** Gives the address's requests so far. A new count runs until `resetsAt`. */
  async countRequest(email, { now, resetsAt }) {
    const [{ requests }] = await query(
      `INSERT INTO sign_in_codes AS kept (email, requests_reset_at) VALUES ($1, $3)
       ON CONFLICT (email) DO UPDATE SET
         requests = CASE WHEN kept.requests_reset_at > $2 THEN kept.requests + 1 ELSE 1 END,
         requests_reset_at =
           CASE WHEN kept.requests_reset_at > $2 THEN kept.requests_reset_at ELSE $3 END
       RETURNING requests`,
      [email, now, resetsAt],
    );
    return requests;
  },

  async replace(email, { codeHash, salt, expiresAt }) {
    await query(
      `UPDATE sign_in_codes SET code_hash = $2, salt = $3, expires_at = $4, guesses = 0
       WHERE email = $1`,
      [email, codeHash, salt, expiresAt],
    );
  },

  /** Gives `{ salt, expiresAt, guesses }` with this guess counted, or null if there is no code. */
  async countGuess(email) {
    const [code] = await query(
      `UPDATE sign_in_codes SET guesses = guesses + 1
       WHERE email = $1 AND code_hash IS NOT NULL
       RETURNING salt, expires_at AS "expiresAt", guesses`,
      [email],
    );
    return code ?? null;
  },

  /** Removes the code if this is its hash, and tells whether it was. */
  async take(email, codeHash) {
    const taken = await query(
      'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email',
      [email, codeHash],
    );
    return taken.length > 0;
  },

  async remove(email) {
    await query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  },

  async removeExpired(now) {
    await query(
      `DELETE FROM sign_in_codes
       WHERE greatest(requests_reset_at, expires_at) <= $1`,
      [now],
    );
  },
});
