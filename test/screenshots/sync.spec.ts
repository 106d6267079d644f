import { DAY_MS } from '@lidmark/domain';
import type { Page } from '@playwright/test';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { DEMO_PINS } from '../../dev/demo/sharedDevice';
import type { NetworkCondition } from '../../dev/fakes/FakeNetwork';
import { captureScreen, expect, test } from '../support/e2e';
import { clickButton, scanDemoBatch } from '../support/e2e/batches';
import { enterPin } from '../support/e2e/sharedDevice';

function setNetworkCondition(page: Page, condition: NetworkCondition): Promise<void> {
  return page.evaluate((value) => window.lidmark.services.network.setCondition(value), condition);
}

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Sign in');
}

test('notices and unsaved changes @main', async ({ page, openApp }) => {
  await openApp({ role: 'conflicts' });
  const bar = page.getByRole('button', { name: /not saved/ });
  await expect(bar).toBeVisible();
  await captureScreen(page, 'sync-bar-problems');
  await bar.click();
  await captureScreen(page, 'sync-problems');
  await page.getByRole('button', { name: 'Remove', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-held');
  await clickButton(page, 'Remove');
  await captureScreen(page, 'sync-remove-held');
});

test('offline and back @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/scan' });
  await setNetworkCondition(page, 'offline');
  await scanDemoBatch(page, 'Chicken stock');
  await clickButton(page, 'Mark used');
  await page.getByRole('button', { name: /^All/ }).click();
  await page.getByRole('button', { name: 'Offline – 1 change pending' }).click();
  await captureScreen(page, 'sync-offline');
  await clickButton(page, 'Back');
  await setNetworkCondition(page, 'online');
  await expect(page.getByRole('button', { name: 'All changes saved' })).toBeVisible();
  await captureScreen(page, 'sync-bar-saved');
});

test('a reprint on a stalled connection', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/scan' });
  await setNetworkCondition(page, 'stalled');
  await scanDemoBatch(page, 'Chicken stock');
  await clickButton(page, /^Reprint with fresh expiry/);
  await page.getByRole('dialog').getByRole('button', { name: /print/i }).click();
  const bar = page.getByRole('button', { name: 'Sending – 1 change pending' });
  await expect(bar).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'sync-bar-sending');
  await bar.click();
  await captureScreen(page, 'sync-sending');
});

test('nothing pending, then faults of the phone', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/sync' });
  await captureScreen(page, 'sync-empty');
  await page.evaluate((skewMs) => window.lidmark.services.setClockSkew(skewMs), DAY_MS);
  await clickButton(page, 'Sync now');
  await page.evaluate(() => {
    const { services } = window.lidmark;
    services.storage.isRefusingWrites = true;
    services.clock.advanceTime(120_000);
  });
  await clickButton(page, 'Sync now');
  await captureScreen(page, 'sync-device-faults');
});

test('first sync', async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(() => {
    const { server, services } = window.lidmark;
    if (!server) throw new Error('The preview has no in-memory server');
    // A page never splits a version, and the demo rows share one.
    for (const record of [...server.database.rows.records.values()]) {
      server.database.writeRows({ records: [record] });
    }
    server.pullPageSize = 20;
    services.network.latencyMs = 700;
    services.network.setCondition('slow');
  });
  await signIn(page, DEMO_LOGINS.manager);
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible();
  await setNetworkCondition(page, 'stalled');
  await captureScreen(page, 'first-sync');
  await setNetworkCondition(page, 'offline');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'first-sync-offline');
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'sign-out');
});

test('a user without a site', async ({ page, openApp }) => {
  await openApp({ isEmpty: true });
  await page.evaluate(
    (userId) => window.lidmark.server?.updateUser(userId, { siteIds: [] }),
    DEMO_LOGINS.staff.id,
  );
  await signIn(page, DEMO_LOGINS.staff);
  await expect(page.getByText('You’re not on a site yet')).toBeVisible();
  await captureScreen(page, 'first-sync-no-site');
});

test('name picker and PIN @main', async ({ page, openApp }) => {
  await openApp({ role: 'shared' });
  await captureScreen(page, 'switch-user');
  await page.getByRole('button', { name: /Tom Ward/ }).click();
  await enterPin(page, '00');
  await captureScreen(page, 'switch-user-pin');
  await enterPin(page, '00');
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  await captureScreen(page, 'switch-user-wrong-pin');
  await enterPin(page, '0000'.repeat(4));
  await captureScreen(page, 'switch-user-locked-out');
  await clickButton(page, 'Use my password');
  await signIn(page, DEMO_LOGINS.staff);
  await expect(page.getByText('Choose your PIN')).toBeVisible();
  await captureScreen(page, 'choose-pin');
});

test('shared device settings', async ({ page, openApp }) => {
  await openApp({ role: 'shared' });
  await page.getByRole('button', { name: /Mia Kaur/ }).click();
  await enterPin(page, DEMO_PINS.manager);
  await expect(page.getByRole('button', { name: /^Switch user/ })).toBeVisible();
  await captureScreen(page, 'shared-device-home');
  await page.getByRole('tab', { name: /More/ }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: /^Shared device/ }).click();
  await captureScreen(page, 'shared-device');
  await clickButton(page, 'Remove Tom Ward');
  await captureScreen(page, 'shared-device-remove');
});

test('sharing a phone for the first time @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/shared-device' });
  await clickButton(page, 'Add a person');
  await captureScreen(page, 'shared-device-first-pin');
  await enterPin(page, DEMO_PINS.staff.repeat(2));
  await expect(page.getByText('Hand over the device')).toBeVisible();
  await captureScreen(page, 'shared-device-hand-over');
});
