import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An HTTP server that notes each request. `answer(request)` gives `{ status, body }`, and may be replaced. */
export async function startLoopback(answer) {
  const loopback = { answer, requests: [] };
  const http = createServer(async (incoming, response) => {
    const request = { url: incoming.url, headers: incoming.headers, body: await text(incoming) };
    loopback.requests.push(request);
    const { status = 200, body = {}, stalls = false } = await loopback.answer(request);
    response.writeHead(status, { 'content-type': 'application/json' });
    if (stalls) response.write('{');
    else response.end(JSON.stringify(body));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(loopback, {
    url: `http://127.0.0.1:${http.address().port}`,
    close: () => http.close().closeAllConnections(),
  });
}

/** A chat completion as an OpenAI-compatible provider sends it. */
export function completionOf(answer, choice) {
  const message = { role: 'assistant', content: JSON.stringify(answer) };
  return { body: { choices: [{ message, finish_reason: 'stop', ...choice }] } };
}

export async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
      accept();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    inbox,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    lastCode: () => /code is (\d{6})/.exec(inbox.at(-1).text)[1],
    close: () => smtp.close(),
  };
}
