import { DEMO_LOGINS } from '../../dev/demo/logins';
import { expect, test } from '../support/e2e';

test('opens Sign In when nobody is signed in', async ({ page, openApp }) => {
  await openApp({ path: '/stock' });

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('opens a deep link for a signed-in user', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/stock' });

  await expect(page.getByRole('tab', { name: 'Stock' })).toHaveAttribute('aria-selected', 'true');
});

test('opens Sign In when the account is disabled', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/stock' });

  await page.evaluate(() => {
    const { server, services } = window.lidmark;
    server?.database.users.forEach((user) => server.updateUser(user.id, { status: 'disabled' }));
    services.lifecycle.setForeground(true);
  });

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('opens Home after sign-in', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(DEMO_LOGINS.staff.email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_LOGINS.staff.password);

  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});
