import { expect, test } from '../support/e2e';
import { advanceMinutes, pressButton, typeTemperature } from '../support/e2e/recordSteps';

test('a fridge round moves from check to check and closes after the last', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'staff', path: '/records' });
  await advanceMinutes(page, 50);

  await pressButton(page, /Walk-in fridge.*Overdue/);
  await typeTemperature(page, '3.5');
  await pressButton(page, 'Save record');
  await expect(page.getByRole('dialog', { name: 'Hot holding' })).toBeVisible();
  await typeTemperature(page, '70');
  await pressButton(page, 'Save record');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Walk-in fridge.*3\.5 °C.*Pass/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Hot holding.*70\.0 °C.*Pass/ })).toBeVisible();
});

test('closing the sheet asks before it drops a typed reading', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/records' });
  await pressButton(page, /Walk-in fridge.*Overdue/);
  await typeTemperature(page, '4');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('dialog', { name: 'Walk-in fridge' })).toContainText('4 °C');
});

test('an overdue cooling log is finished from its banner', async ({ page, openApp }) => {
  await openApp({ role: 'staff' });
  await advanceMinutes(page, 70);

  await pressButton(page, 'Cooling overdue: Beef ragù');
  await pressButton(page, 'Add a reading');
  await typeTemperature(page, '12');
  await pressButton(page, 'Next: add a note');
  await page.getByRole('checkbox', { name: 'Threw food away' }).click();
  await pressButton(page, 'Save reading');

  await expect(page.getByText('Fail: not cooled in time')).toBeVisible();
  await expect(page.getByText(/Cooling overdue/)).toHaveCount(0);
});

test('the schedule list shows a check that was stopped while it was covered', async ({
  page,
  openApp,
}) => {
  await openApp({ role: 'manager', path: '/records/schedules' });

  await pressButton(page, /Walk-in fridge/);
  await pressButton(page, 'Stop this check');
  await pressButton(page, 'Stop check');

  await expect(page.getByRole('heading', { name: 'Stopped' })).toBeVisible();
});
