import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { expect } from 'vitest';
import type { Mail } from '../../server/src/mail/mailer';
import { eventually } from './eventually';

const TRY_LATER = Object.assign(new Error('Try again later'), { responseCode: 451 });

/**
 * A real SMTP server on a free loopback port, which offers TLS with a self-signed certificate as a
 * local relay does. It turns away each address in `busyFor` once.
 */
export async function startInbox() {
  const mails: (Mail & { from: string })[] = [];
  const busyFor = new Set<string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, done) => done(busyFor.delete(address) ? TRY_LATER : null),
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mails.push({ from: envelope.mailFrom.address, to, subject, text });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return {
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    busyFor,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

/** Waits for a mail to this address and takes it out of `mails`, with the code that it holds. */
export const takeMail = (mails: Mail[], { email }: { email: string }) =>
  eventually(() => {
    const at = mails.findIndex(({ to }) => to === email);
    expect(at, `the place of a mail to ${email}`).not.toBe(-1);
    const [mail] = mails.splice(at, 1);
    return { ...mail, code: /^[A-Z0-9]{8}$/m.exec(mail.text)?.[0] };
  });
