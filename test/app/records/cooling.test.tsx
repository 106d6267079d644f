import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  openUrl,
  pressButton,
  pressByRole,
  renderAppAs,
} from '../../support/app';
import { advanceMinutes, readServerRecords, typeTemperature } from '../../support/app/recordSteps';
import { createTestBatch, createTestItem } from '../../support/domain';

async function startCooling(temperatureText = '75') {
  const app = await renderAppAs('staff', { initialUrl: '/cooling/start' });
  await fillField('Food', 'Cooked rice');
  await typeTemperature(temperatureText);
  await pressButton('Start the clock');
  return app;
}

test('refuses a first temperature that already meets the rule', async () => {
  await startCooling('7.5');

  expect(screen.getByText('Already at 8 °C or colder')).toBeOnTheScreen();
});

test('starts from a batch with its name', async () => {
  const backend = createTestBackend();
  const item = createTestItem({ siteId: DEMO_SITE_ID });
  const batch = createTestBatch(item, { preparedAt: backend.clock.getCurrentTime() });
  backend.server.database.writeRows({ items: [item], batches: [batch] });
  const app = await renderAppAs('staff', {
    backend,
    initialUrl: `/cooling/start?batchId=${batch.id}`,
  });

  await typeTemperature('80');
  await pressButton('Start the clock');
  await app.syncNow();

  expect([...app.server.database.rows.coolingLogs.values()]).toMatchObject([
    { name: 'Chicken stock', batchId: batch.id },
  ]);
});

test('Home shows the countdown', async () => {
  const app = await startCooling();

  await advanceMinutes(app, 25);
  await openUrl('/');

  expect(screen.getByText('1 h 5 min left')).toBeOnTheScreen();
});

test('a reading above the target keeps the log running', async () => {
  const app = await startCooling();
  await advanceMinutes(app, 30);

  await pressButton('Add a reading');
  await typeTemperature('35');
  await pressButton('Save reading');

  expect(screen.getByText('1 h left')).toBeOnTheScreen();
});

test('a reading that meets the rule in time makes a passing record', async () => {
  const app = await startCooling();
  await advanceMinutes(app, 80);

  await pressButton('Add a reading');
  await typeTemperature('7');
  await pressButton('Save reading');

  expect(await readServerRecords(app)).toMatchObject([
    { type: 'cooling', value: 7, result: 'pass' },
  ]);
});

test('correcting the final reading to a warm one fails the log', async () => {
  const app = await startCooling();
  const logPath = app.getPathname();
  await advanceMinutes(app, 80);
  await pressButton('Add a reading');
  await typeTemperature('5');
  await pressButton('Save reading');

  await pressButton('Open the record');
  await pressButton('Correct this record');
  await pressButton(/change the temperature/);
  await typeTemperature('50');
  await pressButton('Next: add a note');
  await fillField('Reason for the correction', 'Typing mistake');
  await pressByRole('checkbox', 'Threw food away');
  await pressButton('Save correction');
  await openUrl(logPath);

  expect(screen.getByText('Fail: not cooled in time')).toBeOnTheScreen();
});

test('says so when another phone ended the log while the keypad was open', async () => {
  const app = await startCooling();
  await app.syncNow();
  await pressButton('Add a reading');
  await typeTemperature('35');
  const logs = [...app.server.database.rows.coolingLogs.values()];
  app.server.database.writeRows({ coolingLogs: logs.map((log) => ({ ...log, result: 'pass' })) });
  await app.syncNow();

  await pressButton('Save reading');

  expect(screen.getByText('Cooked rice: 35.0 °C, the log had already ended')).toBeOnTheScreen();
});

test('an overdue log shows a banner and vibrates on another screen', async () => {
  const app = await startCooling();
  await openUrl('/records');

  await advanceMinutes(app, 91);

  expect(screen.getByRole('button', { name: 'Cooling overdue: Cooked rice' })).toBeOnTheScreen();
  expect(app.services.haptics.playedFeedback).toContain('alarm');
});

describe('a reading after the deadline', () => {
  async function enterLateReading() {
    const app = await startCooling();
    await advanceMinutes(app, 100);
    await pressButton('Add a reading');
    await typeTemperature('7');
    await pressButton('Next: add a note');
    return app;
  }

  test('needs a note', async () => {
    await enterLateReading();

    await pressButton('Save reading');

    expect(screen.getByText(/A fail needs a note/)).toBeOnTheScreen();
  });

  test('makes a failing record and ends the alarm', async () => {
    const app = await enterLateReading();

    await pressByRole('checkbox', 'Threw food away');
    await pressButton('Save reading');

    expect(await readServerRecords(app)).toMatchObject([
      { result: 'fail', note: 'Threw food away' },
    ]);
    expect(screen.queryByText(/Cooling overdue/)).toBeNull();
  });
});
