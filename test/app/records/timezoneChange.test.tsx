import { screen } from '@testing-library/react-native';
import { fillField, openUrl, pressButton, renderAppAs } from '../../support/app';
import { createScheduledBackend, typeTemperature } from '../../support/app/recordSteps';

test("a done check stays done after the site's time zone changes", async () => {
  const backend = createScheduledBackend({});
  const app = await renderAppAs('admin', { backend, initialUrl: '/records' });
  await pressButton(/Walk-in fridge/);
  await typeTemperature('3');
  await pressButton('Save record');
  await app.syncNow();

  await openUrl('/organization');
  await pressButton(/Harbour Street/);
  await pressButton(/Time zone/);
  await fillField('Search by city or country', 'tokyo');
  await pressButton(/^Tokyo/);
  await pressButton('Save changes');
  await screen.findByText(/Tokyo time/);
  await openUrl('/records');

  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
});
