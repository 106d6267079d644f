import { DAY_MS, generateId, type SafetyRecord } from '@lidmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  confirmPicker,
  createTestBackend,
  fillField,
  flushUpdates,
  loadDeviceAs,
  pressButton,
  pressByRole,
  renderAppAs,
  runInApp,
} from '../../support/app';
import {
  advanceMinutes,
  createScheduledBackend,
  readServerRecords,
  typeTemperature,
} from '../../support/app/recordSteps';
import { DEMO_TIME } from '../../support/demoTime';

const FREEZER = { target: 'Freezer 1', minC: null, maxC: -18 };

function openRecords(...schedules: Parameters<typeof createScheduledBackend>) {
  const backend = createScheduledBackend(...schedules);
  return renderAppAs('staff', { backend, initialUrl: '/records' });
}

test('says so when there are no records today', async () => {
  await openRecords();

  expect(screen.getByText('No records today')).toBeOnTheScreen();
});

describe('logging a check', () => {
  test('takes −18 from the on-screen keys', async () => {
    const app = await openRecords(FREEZER);

    await pressButton(/Freezer 1/);
    await typeTemperature('-18');
    await pressButton('Save record');

    expect(await readServerRecords(app)).toMatchObject([
      { value: -18, result: 'pass', scheduledAt: Date.UTC(2027, 1, 9, 8) },
    ]);
  });

  test('shows a fail while typing', async () => {
    await openRecords({});

    await pressButton(/Walk-in fridge/);
    await typeTemperature('5.9');

    expect(screen.getByText('Fail · above 5 °C')).toBeOnTheScreen();
  });

  test.each(['', '.', '-'])('refuses the keys "%s" instead of saving 0 °C', async (keys) => {
    const app = await openRecords({});

    await pressButton(/Walk-in fridge/);
    await typeTemperature(keys);
    await pressButton('Save record');

    expect(screen.getByText('Enter the temperature')).toBeOnTheScreen();
    expect(await readServerRecords(app)).toEqual([]);
  });

  test('moves on to the next open check after Save', async () => {
    await openRecords(FREEZER, {});

    await pressButton(/Freezer 1/);
    await typeTemperature('-20');
    await pressButton('Save record');

    expect(screen.getByRole('heading', { name: 'Walk-in fridge' })).toBeOnTheScreen();
  });

  test('saves one record for two taps on Save', async () => {
    const app = await openRecords({});
    await pressButton(/Walk-in fridge/);
    await typeTemperature('3');

    const saveButton = screen.getByRole('button', { name: 'Save record' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readServerRecords(app)).toHaveLength(1);
  });

  test('writes the tapped corrective actions as the note', async () => {
    const app = await openRecords({});
    await pressButton(/Walk-in fridge/);
    await typeTemperature('9');
    await pressButton('Next: add a note');

    await pressByRole('checkbox', 'Moved the food');
    await pressByRole('checkbox', 'Called engineer');
    await pressButton('Save record');

    expect(await readServerRecords(app)).toMatchObject([
      { note: 'Moved the food. Called engineer' },
    ]);
  });

  test('keeps the reading as unscheduled when the check closes while the sheet is open', async () => {
    const app = await openRecords({ timesOfDay: ['08:00', '12:00'] });
    await pressButton(/Walk-in fridge/);
    await typeTemperature('3');

    await advanceMinutes(app, 20);
    await pressButton('Save record');

    expect(await readServerRecords(app)).toMatchObject([{ value: 3, scheduledAt: null }]);
  });

  test('keeps a check logged offline while a manager moved its time', async () => {
    const backend = createScheduledBackend({ timesOfDay: ['11:00'] });
    const [scheduleId = ''] = backend.server.database.rows.schedules.keys();
    const managerDevice = await loadDeviceAs('manager', backend);
    const app = await renderAppAs('staff', { backend, initialUrl: '/records' });
    await runInApp(() => app.services.network.setCondition('offline'));
    await managerDevice.dispatcher.dispatchMutations(
      {
        actor: { id: DEMO_LOGINS.manager.id, role: 'manager', permissions: [] },
        siteId: DEMO_SITE_ID,
      },
      [{ type: 'schedule.update', payload: { scheduleId, changes: { timesOfDay: ['15:00'] } } }],
    );
    await managerDevice.syncNow();

    await pressButton(/Walk-in fridge/);
    await typeTemperature('3');
    await pressButton('Save record');
    await runInApp(() => app.services.network.setCondition('online'));

    expect(await readServerRecords(app)).toMatchObject([{ value: 3, scheduledAt: null }]);
  });

  test('works from Home', async () => {
    await renderAppAs('staff', { backend: createScheduledBackend({}) });

    await pressButton('Log Walk-in fridge');
    await typeTemperature('3');
    await pressButton('Save record');

    expect(screen.getByText('1 of 1 done today')).toBeOnTheScreen();
  });

  test('takes °F at a site that uses it', async () => {
    const backend = createScheduledBackend({});
    const { database } = backend.server;
    for (const site of database.sites.values())
      database.saveSite({ ...site, temperatureUnit: 'F' });
    const app = await renderAppAs('staff', { backend, initialUrl: '/records' });

    await pressButton(/Walk-in fridge/);
    await typeTemperature('41');
    await pressButton('Save record');

    expect(await readServerRecords(app)).toMatchObject([{ value: 5, result: 'pass' }]);
  });
});

describe('New record', () => {
  test('judges an unscheduled reading by the limits of a known target', async () => {
    await openRecords({ timesOfDay: ['17:00'] });

    await pressButton('New record');
    await fillField('Location or equipment', 'walk-in FRIDGE');
    await pressButton('Next');
    await typeTemperature('8');

    expect(screen.getByText('Fail · above 5 °C')).toBeOnTheScreen();
  });

  test('saves a cleaning record with the chosen result', async () => {
    const app = await openRecords();

    await pressButton('New record');
    await pressByRole('radio', 'Cleaning');
    await fillField('Location or equipment', 'Slicer');
    await pressButton('Next');
    await pressByRole('radio', /Pass/);
    await pressButton('Save record');

    expect(await readServerRecords(app)).toMatchObject([
      { type: 'cleaning', target: 'Slicer', value: null, result: 'pass' },
    ]);
  });
});

test('a correction keeps the first reading on screen', async () => {
  await openRecords({});
  await pressButton(/Walk-in fridge/);
  await typeTemperature('3');
  await pressButton('Save record');
  await pressButton(/Walk-in fridge/);

  await pressButton('Correct this record');
  await pressButton(/change the temperature/);
  await typeTemperature('4');
  await pressButton('Next');
  await fillField('Reason for the correction', 'Typing mistake');
  await pressButton('Save correction');

  expect(screen.getByText('Corrected · 4.0 °C')).toBeOnTheScreen();
  expect(screen.getByText('First logged · 3.0 °C')).toBeOnTheScreen();
});

describe('earlier days', () => {
  test('show a check that was never logged as missed', async () => {
    await openRecords({});

    await pressButton('Previous day');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('read a record that is older than the replica from the server', async () => {
    const at = DEMO_TIME - 120 * DAY_MS;
    const record: SafetyRecord = {
      id: generateId(),
      siteId: DEMO_SITE_ID,
      type: 'temperature',
      target: 'Old fridge',
      value: 2,
      minC: null,
      maxC: null,
      result: 'pass',
      note: 'Replaced the seal',
      photoId: null,
      scheduleId: null,
      scheduledAt: null,
      batchId: null,
      correctsId: null,
      correctionReason: null,
      userId: DEMO_LOGINS.staff.id,
      at,
      updatedAt: at,
    };
    const backend = createTestBackend();
    backend.server.database.writeRows({ records: [record] });
    await renderAppAs('staff', { backend, initialUrl: '/records' });

    await pressButton(/choose a day/);
    await confirmPicker({ date: '2026-10-12' });
    await pressButton(/Old fridge/);

    expect(await screen.findByText('Replaced the seal')).toBeOnTheScreen();
  });
});
