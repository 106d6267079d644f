import type { Page } from '@playwright/test';
import { expect, test } from '../support/e2e';
import { clickButton, findDemoBatch, scanCode, scanDemoBatch } from '../support/e2e/batches';
import { decodeLabelCode } from '../support/printer/decodeLabelCode';
import { extractLabelText } from '../support/printer/extractLabelText';

async function waitForLabels(page: Page, labelCount: number): Promise<string[]> {
  const readJobs = () => page.evaluate(() => [...window.lidmark.services.printer.jobs]);
  await expect.poll(async () => (await readJobs()).length).toBeGreaterThanOrEqual(labelCount);
  return readJobs();
}

test('a printed label’s QR code opens its batch, which is then marked used', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'staff', path: '/scan' });
  const { itemId } = await findDemoBatch(page, 'Hollandaise');
  await openApp({ role: 'staff', path: `/print/${itemId}` });
  await clickButton(page, /^Print \d+ labels?$/);
  const [zpl = ''] = await waitForLabels(page, 1);
  const labelCode = (await decodeLabelCode(zpl)) ?? '';

  await page.getByRole('tab', { name: 'Scan' }).click();
  await scanCode(page, labelCode);
  await expect(page.getByRole('heading', { name: 'Hollandaise' })).toBeVisible();
  await clickButton(page, 'Mark used');
  await clickButton(page, /^All \(/);

  await expect(page.getByText('Used up')).toBeVisible();
  await expect
    .poll(async () => (await findDemoBatch(page, 'Hollandaise', { labelCode })).status)
    .toBe('used');
});

test('food that was frozen and thawed is not offered for freezing', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/scan' });
  await scanDemoBatch(page, 'Chicken stock');
  for (const [action, origin] of [
    ['Freeze', 'Frozen'],
    ['Thaw', 'Thawed'],
  ]) {
    await clickButton(page, 'More actions');
    await clickButton(page, new RegExp(`^${action}`));
    await clickButton(page, new RegExp(`^${action} and print`));
    await expect(page.getByText(`${origin} from an earlier batch`)).toBeVisible();
  }

  await clickButton(page, 'More actions');
  await expect(page.getByRole('button', { name: /^Print another copy/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Freeze/ })).toBeHidden();
  expect((await waitForLabels(page, 3)).map(extractLabelText).at(-1)).toContain('THAWED');
});

test('an allergen added to an item reaches corrected labels', async ({ page, openApp }) => {
  await openApp({ role: 'manager', path: '/scan' });
  const { itemId } = await findDemoBatch(page, 'Hollandaise');
  await openApp({ role: 'manager', path: `/catalog/${itemId}` });
  await page.getByRole('checkbox', { name: /^Mustard/ }).click();
  await clickButton(page, 'Save item');
  await expect(page.getByRole('button', { name: /Label is missing MUSTARD/ })).toBeVisible();

  await clickButton(page, /^Print \d+ corrected labels?$/);

  await expect(page.getByText('No labels to correct')).toBeVisible();
  expect((await waitForLabels(page, 1)).map(extractLabelText)[0]).toContain('MUSTARD');
});
