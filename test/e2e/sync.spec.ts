import { DEMO_LOGINS } from '../../dev/demo/logins';
import { DEMO_PINS } from '../../dev/demo/sharedDevice';
import { expect } from '../support/e2e';
import { clickButton, findDemoBatch, scanCode } from '../support/e2e/batches';
import { test } from '../support/e2e/serverFixture';
import { enterPin } from '../support/e2e/sharedDevice';

test('stock received offline reaches a second device through the real server', async ({
  page,
  browser,
  openApp,
  server,
}) => {
  const secondDevice = await browser.newPage();
  const query = new URLSearchParams({ panel: '0', as: 'manager', api: server.url });
  await secondDevice.goto(`/stock?${query}`);
  await secondDevice.getByRole('searchbox').fill('Double cream');
  const stockRow = secondDevice.getByRole('button', { name: /Double cream/ });
  await expect(stockRow.getByText('1 L', { exact: true })).toBeVisible();
  await openApp({ role: 'staff', path: '/receive', apiUrl: server.url });
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));

  await clickButton(page, /^Choose an item/);
  await page.getByRole('searchbox').fill('Double cream');
  await clickButton(page, /^Double cream/);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('700');
  await page.getByRole('radio', { name: 'In 3 days' }).click();
  await clickButton(page, 'Add to stock');
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();
  await page.evaluate(() => window.lidmark.services.network.setCondition('online'));

  await expect(page.getByText('All changes saved')).toBeVisible();
  await expect(stockRow).toContainText('701 L', { timeout: 20_000 });
  await secondDevice.close();
});

test('a cook switches in by PIN offline, and their work carries their name', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'shared' });
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  const batch = await findDemoBatch(page, 'Chicken stock');

  await clickButton(page, /Tom Ward/);
  await enterPin(page, DEMO_PINS.staff);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await scanCode(page, batch.labelCode);
  await clickButton(page, 'Mark used');
  await clickButton(page, /^All/);
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: /Home/ }).click();
  await clickButton(page, /^Switch user/);
  await clickButton(page, /Mia Kaur/);
  await enterPin(page, DEMO_PINS.manager);
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();
  await page.evaluate(() => window.lidmark.services.network.setCondition('online'));

  await expect(page.getByText('All changes saved')).toBeVisible();
  const syncedBatch = await findDemoBatch(page, 'Chicken stock', { id: batch.id });
  expect(syncedBatch.closedBy).toBe(DEMO_LOGINS.staff.id);
});

test('a touch postpones the idle lock of a shared device', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp({ role: 'shared' });
  await clickButton(page, /Tom Ward/);
  await enterPin(page, DEMO_PINS.staff);
  await expect(page.getByRole('tab', { name: 'Stock' })).toBeVisible();

  await page.clock.fastForward('04:00');
  await page.getByRole('tab', { name: 'Stock' }).click();
  await page.clock.fastForward('04:00');
  await expect(page.getByRole('heading', { name: 'Stock', exact: true })).toBeVisible();
  await page.clock.fastForward('01:00');

  await expect(page.getByText('Who’s working?')).toBeVisible();
});
