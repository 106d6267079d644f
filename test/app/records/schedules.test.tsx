import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  confirmPicker,
  fillField,
  openUrl,
  pressButton,
  pressByRole,
  renderAppAs,
  type TestApp,
} from '../../support/app';
import { createScheduledBackend, typeTemperature } from '../../support/app/recordSteps';

function openSchedules(...schedules: Parameters<typeof createScheduledBackend>) {
  const backend = createScheduledBackend(...schedules);
  return renderAppAs('manager', { backend, initialUrl: '/records/schedules' });
}

async function readServerRevision(app: TestApp) {
  await app.syncNow();
  const [schedule] = app.server.database.rows.schedules.values();
  return schedule?.revisions.at(-1);
}

async function readServerSettings(app: TestApp) {
  await app.syncNow();
  return app.server.database.rows.siteSettings.get(DEMO_SITE_ID);
}

test('role staff cannot open the schedules', async () => {
  await renderAppAs('staff', { initialUrl: '/records/schedules' });

  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});

test('creates a schedule from a preset, with its times and weekdays', async () => {
  const app = await openSchedules();

  await pressButton('Add a check');
  await fillField('Location or equipment', 'Freezer 1');
  await pressByRole('radio', 'Freezer');
  await pressButton('Add a time');
  await confirmPicker({ time: '16:30' });
  await pressByRole('checkbox', 'Sun');
  await pressButton('Save check');

  expect(await readServerRevision(app)).toMatchObject({
    target: 'Freezer 1',
    minC: null,
    maxC: -18,
    timesOfDay: ['08:00', '16:30'],
    weekdays: [0, 1, 2, 3, 4, 5],
  });
});

test('saves a cleaning check after unordered limits were entered for a temperature', async () => {
  const app = await openSchedules();
  await pressButton('Add a check');
  await fillField('Location or equipment', 'Floors');
  await pressButton(/Lowest/);
  await typeTemperature('9');
  await pressButton('Done');

  await pressByRole('radio', 'Cleaning');
  await pressButton('Save check');

  expect(await readServerRevision(app)).toMatchObject({ target: 'Floors', minC: null });
});

test('removes a limit that is left blank', async () => {
  const app = await openSchedules({});

  await pressButton(/Walk-in fridge/);
  await pressButton(/Lowest/);
  await pressButton('Delete');
  await pressButton('Done');
  await pressButton('Save check');

  expect(await readServerRevision(app)).toMatchObject({ minC: null, maxC: 5 });
});

test('removes a limit with one tap', async () => {
  const app = await openSchedules({});

  await pressButton(/Walk-in fridge/);
  await pressButton(/Lowest/);
  await pressButton('Leave blank');
  await pressButton('Save check');

  expect(await readServerRevision(app)).toMatchObject({ minC: null, maxC: 5 });
});

test('typing replaces the previous limit', async () => {
  const app = await openSchedules({ maxC: 5 });

  await pressButton(/Walk-in fridge/);
  await pressButton(/Highest/);
  await typeTemperature('4');
  await pressButton('Done');
  await pressButton('Save check');

  expect(await readServerRevision(app)).toMatchObject({ maxC: 4 });
});

test('refuses a lowest limit above the highest', async () => {
  await openSchedules({});

  await pressButton(/Walk-in fridge/);
  await pressButton(/Lowest/);
  await typeTemperature('9');
  await pressButton('Done');
  await pressButton('Save check');

  expect(screen.getByText('The lowest can’t be above the highest')).toBeOnTheScreen();
});

test('refuses a schedule without a time', async () => {
  await openSchedules({});

  await pressButton(/Walk-in fridge/);
  await pressButton('Remove 08:00');
  await pressButton('Save check');

  expect(screen.getByRole('alert')).toHaveTextContent('Add a time');
});

test('stops a schedule', async () => {
  const app = await openSchedules({});

  await pressButton(/Walk-in fridge/);
  await pressButton('Stop this check');
  await pressButton('Stop check');

  expect(await readServerRevision(app)).toMatchObject({ archived: true });
});

test('a day that is marked as closed has no checks', async () => {
  await openSchedules({});

  await pressButton(/Closed days/);
  await pressButton('Add closed days');
  await pressButton('Mark 1 day as closed');
  await openUrl('/records');

  expect(screen.getByText('Kitchen closed')).toBeOnTheScreen();
  expect(screen.queryByText('Overdue')).toBeNull();
});

test('sets the end of the working day', async () => {
  const app = await openSchedules();

  await pressButton(/Working day ends/);
  await confirmPicker({ time: '02:00' });

  expect(await readServerSettings(app)).toMatchObject({ workingDayEnd: '02:00' });
});

test('sets the cooling rule', async () => {
  const app = await openSchedules();

  await pressButton(/Cooling rule/);
  await pressByRole('radio', /Two stages/);

  expect(await readServerSettings(app)).toMatchObject({ coolingRule: 'twoStage' });
});
