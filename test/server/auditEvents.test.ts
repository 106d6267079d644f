import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateId } from '@lidmark/domain';
import { readAuditEvents } from '../../server/src/audit/readAuditEvents';
import { parseConfig } from '../../server/src/config';
import { finishRestore } from '../../server/src/restore/finishRestore';
import { createTestOrganization, startTestServer } from '../support/server';
import { buildProductionEnvironment } from '../support/server/serverProcess';

const userId = generateId();
let directory: string;

function formatAuditLine(time: number, type: string): string {
  return JSON.stringify({ level: 30, time, audit: { type, userId } });
}

async function writeLogFile(...lines: string[]): Promise<string> {
  const logFile = path.join(directory, `${generateId()}.log`);
  await writeFile(logFile, lines.join('\n'));
  return logFile;
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'lidmark-audit-'));
});
afterAll(() => rm(directory, { recursive: true }));

describe('readAuditEvents', () => {
  test('merges the logs of two instances by time', async () => {
    const logFiles = [
      await writeLogFile(formatAuditLine(2, 'anonymised')),
      await writeLogFile('> npm run server:start', formatAuditLine(1, 'passwordChanged')),
    ];

    const events = await readAuditEvents(logFiles, 0);

    expect(events.map(({ type }) => type)).toEqual(['passwordChanged', 'anonymised']);
  });

  test('omits events before startTime', async () => {
    const logFile = await writeLogFile(
      formatAuditLine(1, 'passwordChanged'),
      formatAuditLine(2, 'anonymised'),
    );

    expect(await readAuditEvents([logFile], 2)).toEqual([{ type: 'anonymised', userId }]);
  });

  test('names the line of a truncated event', async () => {
    const line = formatAuditLine(1, 'anonymised');
    const logFile = await writeLogFile(line, line.slice(0, -5));

    await expect(readAuditEvents([logFile], 0)).rejects.toThrow(`${logFile}:2`);
  });

  test('refuses a file that is not a server log', async () => {
    const logFile = await writeLogFile('-- No entries --');

    await expect(readAuditEvents([logFile], 0)).rejects.toThrow('holds no JSON line');
  });
});

test('production logs audit events whatever LOG_LEVEL is', () => {
  const environment = buildProductionEnvironment('postgres://localhost/db', 'smtp://localhost');

  expect(parseConfig({ ...environment, LOG_LEVEL: 'silent' }).auditLogLevel).toBe('info');
});

test('finishRestore names an organization that is left without an active administrator', async () => {
  const server = await startTestServer();
  try {
    await createTestOrganization(server);
    const { organization, admin } = await createTestOrganization(server);

    const events = [{ type: 'emailChanged', userId: admin.id } as const];
    const result = await finishRestore(server.database, events, Date.now());

    expect(result.organizationsWithoutAdministrator).toMatchObject([{ id: organization.id }]);
  } finally {
    await server.close();
  }
});
