import { MINUTE_MS } from '@lidmark/domain';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import {
  createTestOrganization,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';

const NEW_PASSWORD = 'a different password';
const INVALID_CODE_ERROR = { code: 'invalid_reset_code' };
const clock = new FakeClock();
let server: TestServer;
let user: TestUser;
let code: string;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

beforeEach(async () => {
  ({ admin: user } = await createTestOrganization(server));
  await requestReset(user.email);
  const mail = await server.smtp.waitForMail(user.email);
  code = mail.text.match(/\d{8}/)?.[0] ?? '';
});

function requestReset(email: string) {
  return server.api.callRoute('requestPasswordReset', { body: { email } });
}

function resetPassword(resetCode: string) {
  const body = { email: user.email, code: resetCode, newPassword: NEW_PASSWORD };
  return server.api.callRoute('resetPassword', { body });
}

async function enterWrongCodes(count: number) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  for (let index = 0; index < count; index += 1) {
    await expect(resetPassword(wrongCode)).rejects.toMatchObject(INVALID_CODE_ERROR);
  }
}

test('the mailed code sets a new password', async () => {
  await resetPassword(code);

  const body = { email: user.email, password: NEW_PASSWORD };
  expect((await server.api.callRoute('login', { body })).account.user.id).toBe(user.id);
});

test('a reset revokes every session', async () => {
  await resetPassword(code);

  await expect(user.callRoute('getAccount', {})).rejects.toMatchObject({ status: 401 });
});

test('a code works once, also for parallel requests', async () => {
  const results = await Promise.allSettled([resetPassword(code), resetPassword(code)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code expires after 15 minutes', async () => {
  clock.advanceTime(15 * MINUTE_MS);

  await expect(resetPassword(code)).rejects.toMatchObject(INVALID_CODE_ERROR);
});

test('a code works on the fifth attempt', async () => {
  await enterWrongCodes(4);

  await expect(resetPassword(code)).resolves.toEqual({});
});

test('a code is void after five wrong attempts', async () => {
  await enterWrongCodes(5);

  await expect(resetPassword(code)).rejects.toMatchObject(INVALID_CODE_ERROR);
});

test('an unknown address gets the same response and no mail', async () => {
  const response = await requestReset('nobody@lidmark.test');

  expect(response).toEqual(await requestReset(user.email));
  await server.smtp.waitForMail(user.email);
  expect(server.smtp.mails.map(({ to }) => to)).not.toContain('nobody@lidmark.test');
});

test('a mailer that requires TLS refuses a plain-text SMTP server, whatever its URL says', async () => {
  const url = `${server.smtp.url}?requireTLS=false&ignoreTLS=true`;
  const mailer = createSmtpMailer({ ...server.config.smtp, url, requiresTls: true });

  await expect(mailer.sendMail({ to: user.email, subject: 'Test', text: 'Test' })).rejects.toThrow(
    'STARTTLS',
  );
});
