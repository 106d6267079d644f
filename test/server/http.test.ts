import { apiRoutes, generateId, LIMITS } from '@lidmark/domain';
import { sql } from 'drizzle-orm';
import { logSerializers } from '../../server/src/http/logSerializers';
import {
  createTestOrganization,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';
import { runMaintenanceStatement } from '../support/server/testDatabase';

const PREVIEW_ORIGIN = 'http://localhost:8081';
let server: TestServer;
let admin: TestUser;

beforeAll(async () => {
  const environment = { CORS_ORIGINS: PREVIEW_ORIGIN, LOG_LEVEL: 'silent' };
  server = await startTestServer({ environment });
  ({ admin } = await createTestOrganization(server));
});
afterAll(() => server.close());

async function postBody(url: string, body: string, contentType = 'application/json') {
  const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': contentType };
  const response = await server.fastify.inject({ method: 'POST', url, headers, body });
  return { status: response.statusCode, ...response.json() };
}

describe('errors', () => {
  const mutations = Array.from({ length: LIMITS.mutationsPerPush + 1 }, () => ({
    id: generateId(),
  }));
  const oversizeBody = `"${'x'.repeat(LIMITS.jsonBodyBytes)}"`;

  test.each([
    ['malformed JSON', '/sync', '{', 400, 'invalid_request', 'JSON'],
    ['an invalid field', '/auth/forgot', '{"email":1}', 400, 'invalid_request', 'email'],
    ['too many mutations', '/sync', JSON.stringify({ mutations }), 400, 'invalid_request', '200'],
    ['an oversize body', '/sync', oversizeBody, 413, 'payload_too_large', '1000000 bytes'],
    ['an unknown route', '/missing', '{}', 404, 'not_found', '/missing'],
    ['a malformed URL', '/%zz', '{}', 400, 'invalid_request', 'url'],
  ])('answers %s with a code and the cause', async (_, url, body, status, code, cause) => {
    expect(await postBody(url, body)).toEqual({
      status,
      code,
      message: expect.stringContaining(cause),
    });
  });

  test('answers an unsupported content type with 415', async () => {
    expect(await postBody('/sync', 'text', 'text/plain')).toMatchObject({
      status: 415,
      code: 'unsupported_media_type',
    });
  });

  test('checks the token before the body', async () => {
    const response = await server.fastify.inject({ method: 'POST', url: '/sync', body: {} });

    expect(response.json()).toMatchObject({ code: 'unauthenticated' });
  });

  test('logs a failed query without its parameters', async () => {
    const error = await server.database
      .execute(sql`select 1 / 0, ${'secret'}`)
      .catch((cause) => cause);

    expect(logSerializers.err(error)).toMatchObject({ message: 'division by zero' });
    expect(JSON.stringify(logSerializers.err(error))).not.toContain('secret');
  });

  test('logs a refused mail without its recipient', () => {
    const error = new Error('550 5.1.1 <sam@lidmark.test>: Recipient address rejected');

    expect(logSerializers.err(error).message).toBe(
      '550 5.1.1 <[address]>: Recipient address rejected',
    );
    expect(logSerializers.err(error).stack).not.toContain('sam@lidmark.test');
  });
});

test('sets an inactivity timeout on the socket of a request', async () => {
  const socketTimeout = new Promise((resolve) =>
    server.fastify.server.prependOnceListener('request', ({ socket }) => resolve(socket.timeout)),
  );

  await admin.callRoute('getAccount', {});

  expect(await socketTimeout).toBe(120_000);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = (await server.fastify.inject('/openapi.json')).json();

  for (const [name, { path, method }] of Object.entries(apiRoutes)) {
    const operations = paths[path.replace(/:(\w+)/g, '{$1}')];
    expect(operations[method.toLowerCase()].operationId).toBe(name);
  }
});

test.each([
  [PREVIEW_ORIGIN, PREVIEW_ORIGIN],
  ['https://other.test', undefined],
])('a request from origin %s gets the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await server.fastify.inject({ url: '/health', headers: { origin } });

  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});

test('answers unavailable while the database refuses connections, then recovers', async () => {
  const { databaseName } = server;
  await runMaintenanceStatement(`alter database ${databaseName} allow_connections false`);
  await runMaintenanceStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
  await expect(admin.pushMutations()).rejects.toMatchObject({ code: 'unavailable' });
  expect((await server.fastify.inject('/ready')).statusCode).toBe(503);

  await runMaintenanceStatement(`alter database ${databaseName} allow_connections true`);

  await expect(admin.pushMutations()).resolves.toEqual([]);
});
