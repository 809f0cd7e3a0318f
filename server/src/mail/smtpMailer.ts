import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Shutdown waits for a mail under way, so a silent server is given up on soon. */
const PATIENCE_MS = 20_000;

/** A mail relay on the same machine comes with a self-signed certificate, and no network between. */
const isOnThisMachine = (url: string) =>
  ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: {
  smtpUrl: string;
  mailFrom: string;
}): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      ...(isOnThisMachine(smtpUrl) && { tls: { rejectUnauthorized: false } }),
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send({ to, subject, text }) {
      // As a string, `to` would be parsed as a list of names and addresses.
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
