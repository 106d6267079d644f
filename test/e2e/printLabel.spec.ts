import { HOUR_MS } from '@lidmark/domain';
import { eq } from 'drizzle-orm';
import { batches } from '../../server/src/database/schema';
import { readRows } from '../../server/src/sync/readRows';
import { expect } from '../support/e2e';
import { test } from '../support/e2e/serverFixture';
import { extractLabelCode } from '../support/printer/extractLabelText';
import { createTestOrganization, createTestUser, TEST_PASSWORD } from '../support/server';

test('signs in, creates an item, prints two labels and stores the batch in PostgreSQL', async ({
  page,
  openApp,
  server,
}) => {
  const { site } = await createTestOrganization(server);
  const manager = await createTestUser(server, site, { role: 'manager' });
  await openApp({ apiUrl: server.url });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(manager.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Catalog/ }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Chicken stock');
  await page.getByRole('textbox', { name: 'Shelf life' }).fill('3');
  await page.getByRole('checkbox', { name: 'Celery' }).click();
  await page.getByRole('button', { name: 'Save item' }).click();
  await expect(page.getByRole('button', { name: /Chicken stock/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Print' }).click();
  await page.getByRole('button', { name: /Chicken stock/ }).click();
  await page.getByRole('button', { name: 'Increase copies' }).click();
  await page.getByRole('button', { name: 'Print 2 labels' }).click();

  const readBatches = () =>
    readRows(server.database, 'batches', { where: eq(batches.siteId, site.id) });
  await expect.poll(readBatches).toMatchObject([
    {
      itemNameSnapshot: 'Chicken stock',
      allergensSnapshot: ['celery'],
      printCount: 2,
      createdBy: manager.id,
    },
  ]);
  const storedBatches = await readBatches();
  expect(storedBatches.map((batch) => batch.expiresAt - batch.preparedAt)).toEqual([72 * HOUR_MS]);
  const jobs = await page.evaluate(() => window.lidmark.services.printer.jobs);
  const expectedCode = storedBatches[0]?.labelCode;
  expect(jobs.map(extractLabelCode)).toEqual([expectedCode, expectedCode]);
});
