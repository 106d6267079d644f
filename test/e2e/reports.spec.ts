import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect } from '../support/e2e';
import { test } from '../support/e2e/serverFixture';

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('exports the inspection pack and a waste CSV from the real server', async ({
  page,
  openApp,
  server,
}) => {
  await openApp({ role: 'manager', apiUrl: server.url });
  await page.getByRole('tab', { name: /More/ }).click();
  await page.getByRole('button', { name: /^Reports/ }).click();

  const pack = await downloadFile(page, 'Export inspection pack PDF');
  await page.getByRole('tab', { name: 'Waste' }).click();
  const waste = await downloadFile(page, 'Export CSV');

  expect(pack.name).toMatch(/^inspection-pack-harbour-street-.+\.pdf$/);
  expect(pack.text).toMatch(/^%PDF-[^]+%%EOF\n$/);
  expect(waste.name).toMatch(/^waste-harbour-street-.+\.csv$/);
  expect(waste.text).toContain('Cooked prawns');
});
