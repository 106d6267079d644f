import { MINUTE_MS, type Site } from '@lidmark/domain';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { THROTTLE_LIMITS } from '../../server/src/auth/throttle';
import type { Api } from '../../src/services/api/Api';
import {
  createTestOrganization,
  createTestUser,
  startServerInstance,
  startTestServer,
  TEST_PASSWORD,
  type TestServer,
} from '../support/server';

const clock = new FakeClock();
let server: TestServer;
let secondInstance: Awaited<ReturnType<typeof startServerInstance>>;
let site: Site;
let email: string;

beforeAll(async () => {
  server = await startTestServer({ clock });
  secondInstance = await startServerInstance(server.dependencies);
  ({ site } = await createTestOrganization(server));
});
afterAll(async () => {
  await secondInstance.close();
  await server.close();
});

beforeEach(async () => {
  clock.advanceTime(15 * MINUTE_MS);
  ({ email } = await createTestUser(server, site));
});

function attemptLogin(password: string, api: Api = server.api): Promise<string> {
  return api.callRoute('login', { body: { email, password } }).then(
    () => 'accepted',
    (error: { code: string }) => error.code,
  );
}

function failLogins(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      attemptLogin('wrong password', index % 2 === 0 ? server.api : secondInstance.api),
    ),
  );
}

test('two instances share the account limit under parallel attempts', async () => {
  const codes = await failLogins(THROTTLE_LIMITS.password.account + 4);

  expect(codes.filter((code) => code === 'rate_limited')).toHaveLength(4);
});

test('refuses the correct password past the limit, until 15 minutes have passed', async () => {
  await failLogins(THROTTLE_LIMITS.password.account);
  expect(await attemptLogin(TEST_PASSWORD)).toBe('rate_limited');

  clock.advanceTime(15 * MINUTE_MS);

  expect(await attemptLogin(TEST_PASSWORD)).toBe('accepted');
});

test('a throttled account does not block a colleague at the same address', async () => {
  await failLogins(THROTTLE_LIMITS.password.account + 1);
  ({ email } = await createTestUser(server, site));

  expect(await attemptLogin(TEST_PASSWORD)).toBe('accepted');
});

test('a correct password does not count as an attempt', async () => {
  await failLogins(THROTTLE_LIMITS.password.account - 1);
  await attemptLogin(TEST_PASSWORD);

  expect(await attemptLogin(TEST_PASSWORD)).toBe('accepted');
});

test('limits one address across accounts, whatever X-Forwarded-For says', async () => {
  const statuses = [];
  for (let index = 0; index <= THROTTLE_LIMITS.resetRequest.address; index += 1) {
    const response = await server.fastify.inject({
      method: 'POST',
      url: '/auth/forgot',
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
      body: { email: `unknown${index}@lidmark.test` },
    });
    statuses.push(response.statusCode);
  }

  expect(statuses.slice(-2)).toEqual([200, 429]);
});
