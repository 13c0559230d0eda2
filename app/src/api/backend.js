import { request } from './request.js';

/** Every call that the app makes. docs/api.md has their bodies and answers. */
export function createBackend({ baseUrl, fetch }) {
  if (!baseUrl) {
    throw new Error('This build has no backend. Set EXPO_PUBLIC_BACKEND_URL, and build again.');
  }
  const call = (method, path, body, token) =>
    request(fetch, { method, url: `${baseUrl}/v1${path}`, body, token });

  function signedIn(token, onTokenRefused) {
    async function callAsUser(method, path, body) {
      try {
        return await call(method, path, body, token);
      } catch (error) {
        if (error.code === 'unauthorized') onTokenRefused();
        throw error;
      }
    }
    const get = (path) => callAsUser('GET', path);
    const post = (path, body) => callAsUser('POST', path, body);

    return {
      signOut: () => post('/auth/sign-out', {}),
      sync: (body) => post('/sync', body),
      getBalance: () => get('/credits'),
      redeemReceipt: (receipt) => post('/credits/receipts', { receipt }),
      readWorkout: (body) => post('/ai/workout', body),
      estimateMeal: (body) => post('/ai/meal', body),
      readBoard: (body) => post('/ai/board', body),
      sendCoachMessage: (body) => post('/ai/coach', body),
      listCoachMessages: (query = {}) => get(`/coach/messages?${new URLSearchParams(query)}`),
      exportAccount: () => get('/account/export'),
      deleteAccount: () => callAsUser('DELETE', '/account'),
    };
  }

  return {
    requestCode: (email) => call('POST', '/auth/code', { email }),
    verifyCode: (email, code) => call('POST', '/auth/verify', { email, code }),
    listProviders: () => call('GET', '/auth/providers'),
    signInWithPlatform: (body) => call('POST', '/auth/platform', body),
    signedIn,
  };
}
