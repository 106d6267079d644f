import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { createHttpApi } from '../../src/services/api/httpApi';
import { TEST_PASSWORD } from '../support/server';
import {
  buildProductionEnvironment,
  REPOSITORY_DIRECTORY,
  startServerProcess,
  type ServerProcess,
} from '../support/server/serverProcess';
import { createTestDatabase } from '../support/server/testDatabase';
import { startTestSmtpServer, type TestSmtpServer } from '../support/server/testSmtpServer';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server/dist');
const ADMIN_EMAIL = 'owner@lidmark.test';
const ORGANIZATION_ARGUMENTS = [
  ...['--name', 'Quay Kitchens', '--site-name', 'Quay', '--timezone', 'Europe/London'],
  ...['--currency', 'GBP', '--admin-name', 'Alex Owner', '--admin-email', ADMIN_EMAIL],
];

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let smtp: TestSmtpServer;
let logDirectory: string;
let server: ServerProcess;
let commandOutput: string;

async function runNpmScript(name: string, scriptArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', ['run', name, '--', ...scriptArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATABASE_URL: database.url },
  });
  return stdout;
}

function startBundle(): Promise<ServerProcess> {
  return startServerProcess({
    nodeArguments: [path.join(OUTPUT_DIRECTORY, 'server.js')],
    environment: buildProductionEnvironment(database.url, smtp.url),
    logFile: path.join(logDirectory, 'server.log'),
  });
}

async function readBuildOutput(extension: string): Promise<string[]> {
  const fileNames = (await readdir(OUTPUT_DIRECTORY)).filter((name) => name.endsWith(extension));
  return Promise.all(fileNames.map((name) => readFile(path.join(OUTPUT_DIRECTORY, name), 'utf8')));
}

beforeAll(async () => {
  [database, smtp] = await Promise.all([createTestDatabase(), startTestSmtpServer()]);
  logDirectory = await mkdtemp(path.join(tmpdir(), 'lidmark-build-'));
  // The script builds every bundle first.
  commandOutput = await runNpmScript('create-organization', ORGANIZATION_ARGUMENTS);
  server = await startBundle();
});

afterAll(async () => {
  await server.stopProcess('SIGTERM');
  await Promise.all([database.drop(), smtp.close(), rm(logDirectory, { recursive: true })]);
});

test('the bundles hold sources from domain, server and node_modules only', async () => {
  const sourceMaps = await readBuildOutput('.js.map');

  const directories = sourceMaps
    .flatMap((text): string[] => JSON.parse(text).sources)
    .map((source) => path.posix.join('server/dist', source).split('/')[0]);

  expect(new Set(directories)).toEqual(new Set(['domain', 'server', 'node_modules']));
});

test('the bundles hold no test login', async () => {
  const code = (await readBuildOutput('.js')).join('\n');

  const logins = [DEMO_LOGINS.admin.email, DEMO_LOGINS.admin.password, TEST_PASSWORD];
  expect(logins.filter((text) => code.includes(text))).toEqual([]);
});

test('the first administrator signs in and exports a PDF', async () => {
  const api = createHttpApi(server.url);
  const password = /Temporary password: (\S+)/.exec(commandOutput)?.[1] ?? '';
  const { accessToken, account } = await api.callRoute('login', {
    body: { email: ADMIN_EMAIL, password },
  });
  const body = { currentPassword: password, newPassword: TEST_PASSWORD };
  await api.callRoute('changePassword', { body }, accessToken);

  const query = { siteId: account.sites[0]?.id ?? '' };
  const pdf = await api.callRoute('exportAllergenMatrix', { query }, accessToken);

  expect(Buffer.from(pdf).toString('latin1')).toMatch(/^%PDF-.*Overlock.*%%EOF\s*$/s);
});

test('SIGTERM finishes a request in progress on a keep-alive connection and exits with 0', async () => {
  const instance = await startBundle();
  const pendingRequest = request(`${instance.url}/auth/forgot`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    agent: new Agent({ keepAlive: true }),
  });
  pendingRequest.write('{"email":');
  await instance.waitForLogLine(/incoming request/);

  const exitCode = instance.stopProcess('SIGTERM');
  await instance.waitForLogLine(/Shutting down/);
  const [response] = await once(pendingRequest.end('"nobody@lidmark.test"}'), 'response');

  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});
