import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_PRINTER_PORT } from '@lidmark/domain';
import { parseConfig } from '../../server/src/config';
import { startServer } from '../../server/src/startServer';
import { seedDemoDatabase } from '../demo/seedDemoDatabase';
import { startMailCatcher } from '../mail/mailCatcher';
import { startVirtualPrinter } from '../printer/virtualPrinter';
import { describeTestLogins } from './describeTestLogins';
import { ensureDatabase } from './ensureDatabase';
import {
  buildPhoneCommand,
  buildPreviewCommand,
  getPhoneMetroUrl,
  PREVIEW_URL,
  runBundlers,
} from './runBundlers';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/lidmark_dev';
const ENVIRONMENT_FILE = path.resolve(__dirname, '../../.env');
const LABEL_DIRECTORY = path.resolve(__dirname, '../printed-labels');

async function startDevelopment(): Promise<void> {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const phoneHost = process.env.DEV_HOST || undefined;
  const host = phoneHost ?? '127.0.0.1';

  await ensureDatabase(databaseUrl);
  const mailCatcher = await startMailCatcher({
    allowedOrigin: PREVIEW_URL,
    onMail: ({ to, subject, text }) => console.log(`[mail] To ${to}: ${subject}\n${text}`),
  });
  const server = await startServer(
    parseConfig({
      NODE_ENV: 'development',
      DATABASE_URL: databaseUrl,
      HOST: host,
      PORT: process.env.PORT,
      // A new secret ends no session: refresh tokens are in the database.
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'Lidmark <no-reply@lidmark.test>',
      CORS_ORIGINS: PREVIEW_URL,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    }),
  );
  await seedDemoDatabase(databaseUrl, Date.now());
  const printer = await startVirtualPrinter({
    host,
    port: DEFAULT_PRINTER_PORT,
    outputDirectory: LABEL_DIRECTORY,
  });

  console.log(`
Browser preview    ${PREVIEW_URL}
Development build  ${getPhoneMetroUrl(phoneHost)}
API                ${server.url}
Virtual printer    ${host}, port ${printer.port}; labels are saved in ${LABEL_DIRECTORY}
Mail               shown here and beside the preview

${describeTestLogins()}`);

  await runBundlers([
    buildPreviewCommand({
      EXPO_PUBLIC_API_URL: server.url,
      EXPO_PUBLIC_INBOX_URL: mailCatcher.inboxUrl,
    }),
    buildPhoneCommand(server.url, phoneHost),
  ]);
  await Promise.all([server.close(), printer.close(), mailCatcher.close()]);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
