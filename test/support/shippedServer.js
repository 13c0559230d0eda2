import { freePort, launch } from '../../dev/previewDriver.js';

/** `server/main.js` as a process of its own. `call(route, token, body)` gives `{ status, body }`. */
export async function startShippedServer(settings) {
  const port = await freePort();
  const running = launch(process.execPath, ['server/main.js'], {
    MAIL_FROM: 'codes@example.com',
    AI_MODEL: 'test',
    PORT: port,
    ...settings,
  });
  await running.printed(/listening/);

  async function call(route, token, body) {
    const [method, path] = route.split(' ');
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  return { ...running, port, call };
}
