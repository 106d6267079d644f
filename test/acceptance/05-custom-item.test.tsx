import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressByRole, renderAppAs } from '../support/app';
import { listPrintedTexts } from '../support/app/printing';

async function printCustomItemAsStaff() {
  const app = await renderAppAs('staff', { initialUrl: '/print' });
  await pressButton('Custom item');
  await fillField('Name', 'Staff curry');
  await fillField('Shelf life', '2');
  await pressByRole('checkbox', 'No allergens');
  await pressButton('Continue');
  await pressButton('Print 1 label');
  return app;
}

test('prints NONE for a custom item without allergens', async () => {
  const app = await printCustomItemAsStaff();

  expect(listPrintedTexts(app)).toEqual([expect.stringMatching(/Staff curry.*NONE/s)]);
});

test('keeps a printed custom item out of the catalog', async () => {
  const app = await printCustomItemAsStaff();

  await app.syncNow();

  expect([...app.server.database.rows.items.values()]).toMatchObject([{ custom: true }]);
  expect(
    screen.getByText('No catalog items yet – add one or print a custom item'),
  ).toBeOnTheScreen();
});
