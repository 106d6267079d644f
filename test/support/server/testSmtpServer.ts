import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../../server/src/mail/mailer';

export type TestSmtpServer = Awaited<ReturnType<typeof startTestSmtpServer>>;

/** Starts a plain-text SMTP server on loopback that keeps every mail. */
export async function startTestSmtpServer() {
  const mails: Mail[] = [];
  const takenMails = new Set<Mail>();
  const events = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        events.emit('mail');
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    /** Resolves with the oldest mail to `address` that no earlier call returned. */
    async waitForMail(address: string): Promise<Mail> {
      for (;;) {
        const mail = mails.find((item) => item.to === address && !takenMails.has(item));
        if (mail) {
          takenMails.add(mail);
          return mail;
        }
        await once(events, 'mail');
      }
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
