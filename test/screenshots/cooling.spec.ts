import { captureScreen, test } from '../support/e2e';
import { advanceMinutes, pressButton, typeTemperature } from '../support/e2e/recordSteps';

test('starting and passing a cooling log @main', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/records?tab=cooling' });
  await captureScreen(page, 'cooling-list');
  await pressButton(page, 'Start cooling');
  await page.getByLabel('Food').fill('Cooked rice');
  await typeTemperature(page, '74');
  await captureScreen(page, 'cooling-start');
  await pressButton(page, 'Start the clock');
  await advanceMinutes(page, 40);
  await captureScreen(page, 'cooling-countdown');
  await pressButton(page, 'Add a reading');
  await typeTemperature(page, '6.5');
  await captureScreen(page, 'cooling-reading');
  await pressButton(page, 'Save reading');
  await captureScreen(page, 'cooling-passed');
});

test('stopping early and correcting the final reading', async ({ page, openApp }) => {
  await openApp({ role: 'staff', path: '/records?tab=cooling' });
  await pressButton(page, /Beef ragù/);
  await pressButton(page, /Stop cooling early/);
  await typeTemperature(page, '30');
  await captureScreen(page, 'cooling-stop-early');
  await pressButton(page, 'Next: add a note');
  await page.getByRole('checkbox', { name: 'Reheated the food' }).click();
  await pressButton(page, 'Save reading');
  await pressButton(page, 'Open the record');
  await pressButton(page, 'Correct this record');
  await pressButton(page, /change the temperature/);
  await typeTemperature(page, '3');
  await pressButton(page, 'Next');
  await page.getByLabel('Reason for the correction').fill('Typing mistake');
  await captureScreen(page, 'cooling-correction');
  await pressButton(page, 'Save correction');
  await pressButton(page, 'Back');
  await captureScreen(page, 'cooling-corrected');
});

test('an overdue cooling log', async ({ page, openApp }) => {
  await openApp({ role: 'staff' });
  await advanceMinutes(page, 75);
  await captureScreen(page, 'cooling-alarm');
  await pressButton(page, 'Cooling overdue: Beef ragù');
  await captureScreen(page, 'cooling-overdue');
  await pressButton(page, 'Add a reading');
  await typeTemperature(page, '14');
  await pressButton(page, 'Next: add a note');
  await page.getByRole('checkbox', { name: 'Threw food away' }).click();
  await captureScreen(page, 'cooling-fail-note');
  await pressButton(page, 'Save reading');
  await pressButton(page, 'Open the record');
  await captureScreen(page, 'cooling-record');
});
