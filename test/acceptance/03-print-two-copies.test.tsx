import { HOUR_MS } from '@lidmark/domain';
import { fillField, openUrl, pressButton, pressByRole, renderAppAs } from '../support/app';
import { listNewBatches, listPrintedTexts } from '../support/app/printing';

test('prints 2 copies of a new 3-day item as one batch that expires after 72 hours', async () => {
  const app = await renderAppAs('manager', { initialUrl: '/catalog' });
  await pressButton('Add item');
  await fillField('Name', 'Chicken stock');
  await fillField('Shelf life', '3');
  await pressByRole('checkbox', 'Celery');
  await pressButton('Save item');
  await openUrl('/print');

  await pressButton(/Chicken stock/);
  await pressButton('Increase copies');
  await pressButton('Print 2 labels');

  const batches = await listNewBatches(app);
  expect(batches).toMatchObject([{ itemNameSnapshot: 'Chicken stock', printCount: 2 }]);
  expect(batches.map((batch) => batch.expiresAt - batch.preparedAt)).toEqual([72 * HOUR_MS]);
  const label = expect.stringMatching(/Chicken stock.*12 Feb 2027 10:42.*CELERY/s);
  expect(listPrintedTexts(app)).toEqual([label, label]);
});
