import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

interface MailCatcherOptions {
  /** The origin of the browser preview, which polls the inbox. */
  allowedOrigin: string;
  onMail(mail: CaughtMail): void;
}

/** Accepts mail over SMTP on loopback, delivers none of it, and lists it as JSON at `inboxUrl`. */
export async function startMailCatcher({ allowedOrigin, onMail }: MailCatcherOptions) {
  const inbox: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = {
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
        };
        inbox.push(mail);
        onMail(mail);
        callback();
      }, callback);
    },
  });
  const httpServer = createServer((_request, response) => {
    response.setHeader('access-control-allow-origin', allowedOrigin);
    response.setHeader('content-type', 'application/json; charset=utf-8');
    response.end(JSON.stringify(inbox, null, 2));
  });
  await once(smtpServer.listen(0, HOST), 'listening');
  await once(httpServer.listen(0, HOST), 'listening');

  return {
    smtpUrl: `smtp://${HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
    inboxUrl: `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      httpServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
