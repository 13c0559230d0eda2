export function googleProvider({
  audience,
  keysUrl = 'https://www.googleapis.com/oauth2/v3/certs',
}) {
  return {
    name: 'google',
    audience,
    keysUrl,
    issuer: ['accounts.google.com', 'https://accounts.google.com'],
    // The phone's sign-in library cannot set one.
    acceptsNonce: () => true,
    // Any other address was checked once, and may have changed hands since.
    vouchesForEmail: ({ email, email_verified: isVerified, hd: workspace }) =>
      isVerified === true && (Boolean(workspace) || /@gmail\.com$/i.test(email)),
  };
}
