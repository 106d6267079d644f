import { DAY_MS, type Batch } from '@lidmark/domain';
import type { Page } from '@playwright/test';
import { DEMO_SECOND_SITE_ID } from '../../dev/demo/logins';
import { captureScreen, expect, test } from '../support/e2e';
import { clickButton, findDemoBatch, scanCode, scanDemoBatch } from '../support/e2e/batches';

test('scan @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/scan' });
  await expect(page.getByText('Point at the QR code')).toBeVisible();
  await captureScreen(page, 'scan');
  await scanCode(page, 'ZZZZZZZZZZ');
  await expect(page.getByText('Label not recognised')).toBeVisible();
  await captureScreen(page, 'scan-not-recognised');
  await page.evaluate(() => window.lidmark.services.network.setCondition('offline'));
  await scanCode(page, 'YYYYYYYYYY');
  await expect(page.getByText('This label couldn’t be checked')).toBeVisible();
  await captureScreen(page, 'scan-offline');
  await clickButton(page, 'Enter code by hand');
  await clickButton(page, 'Find batch');
  await captureScreen(page, 'scan-enter-code');
});

for (const cameraPermission of ['undetermined', 'denied'] as const) {
  test(`scan with permission ${cameraPermission} @main`, async ({ page, openApp }) => {
    await openApp({ role: 'staff', path: '/scan', cameraPermission });
    await expect(page.getByText(/Check any tub|Camera access is off/)).toBeVisible();
    await captureScreen(page, `scan-${cameraPermission}`);
  });
}

test('active batch and its sheets @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/scan' });
  await scanDemoBatch(page, 'Chicken stock');
  await captureScreen(page, 'batch-active');
  await clickButton(page, 'Mark used');
  await captureScreen(page, 'batch-mark-used');
  await clickButton(page, 'Other amount');
  await captureScreen(page, 'batch-other-amount');
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await page.getByRole('radio', { name: 'Other', exact: true }).click();
  await captureScreen(page, 'batch-discard');
  await clickButton(page, 'Close');
  await clickButton(page, 'Reprint with fresh expiry');
  await captureScreen(page, 'batch-reprint');
  await clickButton(page, 'Close');
  await clickButton(page, 'More actions');
  await captureScreen(page, 'batch-more-actions');
  await clickButton(page, /^Freeze/);
  await captureScreen(page, 'batch-freeze');
  await clickButton(page, /^Freeze and print/);
  await expect(page.getByText('Frozen from an earlier batch')).toBeVisible();
  await captureScreen(page, 'batch-frozen');
});

test('batch states', async ({ page, openApp }) => {
  await openApp({ role: 'admin', path: '/scan' });
  const states = [
    ['batch-use-today', 'Hollandaise', undefined],
    ['batch-expired-manager', 'Coleslaw', undefined],
    ['batch-replaced', 'Chicken stock', { status: 'replaced' }],
    ['batch-used', 'Hollandaise', { status: 'used' }],
    ['batch-other-site', 'Parmesan', { siteId: DEMO_SECOND_SITE_ID, closedAt: null }],
    ['batch-delivery', 'Double cream', undefined],
  ] as const;
  for (const [name, itemName, fields] of states) {
    await scanDemoBatch(page, itemName, fields);
    await captureScreen(page, name);
    if (name !== 'batch-delivery') await clickButton(page, 'Back');
  }
  await page.getByText('Supplier batch code').scrollIntoViewIfNeeded();
  await captureScreen(page, 'batch-details');
});

test('expired batch @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/scan' });
  await scanDemoBatch(page, 'Cooked prawns');
  await captureScreen(page, 'batch-expired');
  await clickButton(page, 'Discard');
  await clickButton(page, 'Discard 0.8 kg');
  await expect(page.getByText('Discarded: expired', { exact: true })).toBeVisible();
  await captureScreen(page, 'batch-discarded');
});

test.describe('scan warnings', () => {
  test.beforeEach(({ openApp }) => openApp({ role: 'staff', path: '/scan' }));

  /** Stores `batch` on the server, and starts a sync by returning the app to the foreground. */
  function replaceBatch(page: Page, batch: Batch) {
    return page.evaluate((row) => {
      window.lidmark.server?.database.writeRows({ batches: [row] });
      window.lidmark.services.lifecycle.setForeground(true);
    }, batch);
  }

  test('food labelled twice', async ({ page }) => {
    const loser = await findDemoBatch(page, 'Chicken stock', { status: 'replaced' });
    const { replacedById, createdBy: userId, updatedAt: at } = loser;
    const inheritedState = {
      status: 'replaced',
      discardReason: null,
      replacedById,
      userId,
      at,
    } as const;
    await replaceBatch(page, { ...loser, stage: 'thawed', inheritedState });
    await scanCode(page, loser.labelCode);
    await expect(page.getByText('This food was labelled twice')).toBeVisible();
    await captureScreen(page, 'batch-labelled-twice');
  });

  test('label with a later use-by', async ({ page }) => {
    const batch = await findDemoBatch(page, 'Chicken stock');
    const printedExpiresAt = batch.expiresAt + DAY_MS;
    const events = batch.events.map((event) => ({ ...event, printedExpiresAt }));
    await replaceBatch(page, { ...batch, events });
    await scanCode(page, batch.labelCode);
    await expect(page.getByText('The label may show a later use-by')).toBeVisible();
    await captureScreen(page, 'batch-later-label');
  });

  test('wrong clock', async ({ page }) => {
    await page.evaluate((skewMs) => {
      window.lidmark.services.setClockSkew(skewMs);
      window.lidmark.services.lifecycle.setForeground(true);
    }, -DAY_MS);
    await scanDemoBatch(page, 'Chicken stock');
    await expect(page.getByText(/^It can’t tell if this is in date/)).toBeVisible();
    await captureScreen(page, 'batch-wrong-clock');
  });
});

test('unknown batch', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/batch/00000000-0000-4000-8000-000000000000' });
  await expect(page.getByText('Batch not found')).toBeVisible();
  await captureScreen(page, 'batch-not-found');
});

test('allergen warnings @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/allergen-warnings' });
  await captureScreen(page, 'allergen-warnings');
  await page.getByText('Basil pesto', { exact: true }).last().click();
  await expect(page.getByRole('heading', { name: 'Basil pesto' })).toBeVisible();
  await captureScreen(page, 'batch-missing-allergen');
  await clickButton(page, 'Print corrected label');
  await expect(page.getByText(/^Older labels/)).toBeVisible();
  await captureScreen(page, 'batch-corrected');
  await clickButton(page, 'Back');
  await captureScreen(page, 'allergen-warnings-empty');
});
