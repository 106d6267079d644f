import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { parseConfig } from '../../server/src/config';
import { startServer } from '../../server/src/startServer';
import { createTestDatabase } from '../support/server/testDatabase';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://lidmark@localhost/lidmark',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:587',
  MAIL_FROM: 'no-reply@lidmark.test',
  TLS_PROXY_ADDRESSES: '127.0.0.1',
};

describe('parseConfig', () => {
  test.each(Object.keys(ENVIRONMENT))('names %s when production lacks it', (name) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
  });

  test.each([
    ['TOKEN_SECRET', 'short'],
    ['PORT', '70000'],
    ['SMTP_URL', 'https://localhost'],
    ['TLS_CERTIFICATE_FILE', 'certificate-without-key.pem'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  });

  test('requires TLS for SMTP when NODE_ENV is unset', () => {
    expect(parseConfig(ENVIRONMENT).smtp.requiresTls).toBe(true);
  });

  test('allows plain text in development', () => {
    const config = parseConfig({
      ...ENVIRONMENT,
      NODE_ENV: 'development',
      TLS_PROXY_ADDRESSES: '',
    });

    expect(config).toMatchObject({ tls: null, smtp: { requiresTls: false } });
  });
});

describe('startServer', () => {
  let database: Awaited<ReturnType<typeof createTestDatabase>>;
  let environment: Record<string, string>;
  let certificateDirectory: string;

  beforeEach(async () => {
    database = await createTestDatabase();
    environment = { ...ENVIRONMENT, DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error' };
    certificateDirectory = await mkdtemp(path.join(tmpdir(), 'lidmark-tls-'));
  });
  afterEach(() => Promise.all([database.drop(), rm(certificateDirectory, { recursive: true })]));

  test('two instances that migrate one empty database together both become ready', async () => {
    const config = parseConfig(environment);

    const servers = await Promise.all([startServer(config), startServer(config)]);

    const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/ready`)));
    await Promise.all(servers.map((server) => server.close()));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  test('serves HTTPS from certificate files', async () => {
    const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    const files = {
      TLS_CERTIFICATE_FILE: path.join(certificateDirectory, 'certificate.pem'),
      TLS_KEY_FILE: path.join(certificateDirectory, 'key.pem'),
    };
    await writeFile(files.TLS_CERTIFICATE_FILE, cert);
    await writeFile(files.TLS_KEY_FILE, key);
    const server = await startServer(
      parseConfig({ ...environment, ...files, TLS_PROXY_ADDRESSES: '' }),
    );

    try {
      const [response] = await once(get(`${server.url}/health`, { ca: cert }), 'response');
      expect(await json(response)).toEqual({ status: 'ok' });
    } finally {
      await server.close();
    }
  });
});
