import { eq } from 'drizzle-orm';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { siteSettings } from '../../server/src/database/schema';
import { expect } from '../support/e2e';
import { fillField, pressButton } from '../support/e2e/formActions';
import { test } from '../support/e2e/serverFixture';

const NEW_PASSWORD = 'three ripe tomatoes';

test('a user whom an administrator adds reaches Home with their own password', async ({
  page,
  openApp,
  server,
}) => {
  await openApp({ role: 'admin', path: '/more', apiUrl: server.url });
  await pressButton(page, /Team/);
  await pressButton(page, 'Add user');
  await fillField(page, 'Name', 'Nia Bell');
  await fillField(page, 'E-mail', 'nia@lidmark.test');
  await pressButton(page, 'Create account');
  const temporaryPassword = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await fillField(page, 'E-mail', 'nia@lidmark.test');
  await fillField(page, 'Password', temporaryPassword);
  await page.keyboard.press('Enter');
  await fillField(page, 'Temporary password', temporaryPassword);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a forgotten password is replaced with the code sent by SMTP', async ({
  page,
  openApp,
  server,
}) => {
  const { email } = DEMO_LOGINS.staff;
  await openApp({ apiUrl: server.url });
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const { text } = await server.smtp.waitForMail(email);

  await fillField(page, 'Code', /\d{8}/.exec(text)?.[0] ?? '');
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('day-count dating is stored in the database', async ({ page, openApp, server }) => {
  await openApp({ role: 'manager', path: '/settings', apiUrl: server.url });

  await page.getByRole('switch', { name: 'Day-count dating' }).click();
  await pressButton(page, 'Turn on');

  await expect
    .poll(() => server.database.$count(siteSettings, eq(siteSettings.datingMode, 'dayCount')))
    .toBe(1);
});
