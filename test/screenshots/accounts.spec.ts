import type { Page } from '@playwright/test';
import { DEMO_LOGINS, getDemoId } from '../../dev/demo/logins';
import { captureScreen, expect, test } from '../support/e2e';
import { fillField, pressButton } from '../support/e2e/formActions';

async function signIn(page: Page, email: string) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', DEMO_LOGINS.staff.password);
  await pressButton(page, 'Sign in');
}

async function captureSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('sign in @main', async ({ page, openApp }) => {
  await openApp();
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-invalid');
  await signIn(page, 'ben@lidmark.test');
  await expect(page.getByText('Account disabled')).toBeVisible();
  await captureScreen(page, 'sign-in-disabled');
  await signIn(page, 'sam@lidmark.test');
  await expect(page.getByText('Temporary password')).toBeVisible();
  await captureScreen(page, 'choose-password');
});

test('forgot password', async ({ page, openApp }) => {
  await openApp({ path: `/forgot-password?email=${DEMO_LOGINS.staff.email}` });
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'forgot-password-code');
});

test('More and Settings @main', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/more' });
  await expect(page.getByText('1 waiting')).toBeVisible();
  await captureScreen(page, 'more');
  await pressButton(page, /Settings/);
  await captureScreen(page, 'settings');
  await page.getByRole('switch', { name: 'Day-count dating' }).click();
  await captureSheet(page, 'settings-day-count');
});

test('settings of a cook', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/more' });
  await captureScreen(page, 'more-staff');
  await pressButton(page, /Settings/);
  await pressButton(page, /Request data deletion/);
  await captureScreen(page, 'settings-deletion-request');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'settings-deletion-pending');
  await pressButton(page, /Data deletion/);
  await captureSheet(page, 'settings-deletion-withdraw');
  await pressButton(page, /Privacy notice/);
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');
  await pressButton(page, /Change password/);
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Back');
  await pressButton(page, /Tom Ward/);
  await captureScreen(page, 'profile');
  await pressButton(page, 'Edit name');
  await captureSheet(page, 'profile-name');
});

test('team @main', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/team' });
  await expect(page.getByText('Mia Kaur')).toBeVisible();
  await captureScreen(page, 'team');
  await pressButton(page, 'Add user');
  await fillField(page, 'Name', 'Nia Bell');
  await fillField(page, 'E-mail', 'nia@lidmark.test');
  await captureScreen(page, 'team-add');
  await page.getByRole('switch', { name: 'Manage team' }).click();
  await captureScreen(page, 'team-add-permissions');
  await pressButton(page, 'Create account');
  await expect(page.getByText('Shown only once')).toBeVisible();
  await captureScreen(page, 'team-added');
});

test('team member', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: `/team/${getDemoId('zoe@lidmark.test')}` });
  await expect(page.getByText('Zoë Adeyemi')).toBeVisible();
  await captureScreen(page, 'team-member');
  await pressButton(page, /Disable account/);
  await captureSheet(page, 'team-disable');
  await pressButton(page, /Reset password/);
  await captureScreen(page, 'team-reset');
  await pressButton(page, 'Reset');
  await expect(page.getByText('Shown only once')).toBeVisible();
  await captureSheet(page, 'team-reset-done');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'team-edit');
});

test('team without matches or a connection', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/more' });
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  await pressButton(page, /Team/);
  await expect(page.getByText('Team needs a connection')).toBeVisible();
  await captureScreen(page, 'team-offline');
  await page.evaluate(() => window.lidmark.services.network.setCondition('online'));
  await pressButton(page, 'Retry');
  await page.getByRole('searchbox').fill('Gordon');
  await captureScreen(page, 'team-no-match');
});

test('organization @main', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/organization' });
  await captureScreen(page, 'organization');
  await pressButton(page, /Saltmarsh Kitchens/);
  await captureSheet(page, 'organization-details');
  await pressButton(page, 'Add site');
  await captureScreen(page, 'site-add');
});

test('site', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/organization' });
  await pressButton(page, /Market Lane/);
  await pressButton(page, /Currency/);
  await expect(page.getByText('British Pound')).toBeVisible();
  await captureSheet(page, 'site-currency');
  await pressButton(page, /Time zone/);
  await page.getByRole('searchbox').fill('united');
  await captureScreen(page, 'site-timezone');
  await pressButton(page, /^Chicago/);
  await captureScreen(page, 'site-edit');
});

test('deletion requests', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/deletion-requests' });
  await expect(page.getByText('Ben Fraser')).toBeVisible();
  await captureScreen(page, 'deletion-requests');
  await pressButton(page, /Ben Fraser/);
  await captureScreen(page, 'deletion-confirm');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Completed')).toBeVisible();
  await captureScreen(page, 'deletion-done');
  await openApp({ role: 'admin', path: '/deletion-requests', isEmpty: true });
  await expect(page.getByText('No deletion requests')).toBeVisible();
  await captureScreen(page, 'deletion-requests-empty');
});
