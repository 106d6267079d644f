import { readFile } from 'node:fs/promises';
import { expect } from '../support/e2e';
import { pressButton } from '../support/e2e/formActions';
import { test } from '../support/e2e/serverFixture';

test('shares the allergen matrix as a PDF from the real server', async ({
  page,
  openApp,
  server,
}) => {
  await openApp({ role: 'manager', apiUrl: server.url, path: '/allergen-matrix' });
  const pendingDownload = page.waitForEvent('download');

  await pressButton(page, 'Export PDF');

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toMatch(/allergen-matrix.*\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
