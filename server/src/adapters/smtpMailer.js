import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 6000;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailer({ url, from }) {
  const address = new URL(url);
  const defaults = {
    // A code opens an account, so it leaves this machine only under TLS.
    [THIS_MACHINE.includes(address.hostname) ? 'ignoreTLS' : 'requireTLS']: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    dnsTimeout: TIMEOUT_MS,
  };
  address.search = new URLSearchParams({
    ...defaults,
    ...Object.fromEntries(address.searchParams),
  });
  const transport = createTransport(address.href);

  return {
    async sendSignInCode({ email, code, minutes }) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Your Platespeak sign-in code',
        text: `Your code is ${code}\n\nIt works once, for ${minutes} minutes.\nIf you did not ask for it, ignore this message.\n`,
      });
    },
  };
}
