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
import { typeTemperature } from '../../support/app/recordSteps';
import { createTestBatch, createTestItem } from '../../support/domain';

const WARNING = /Failed its cooling check/;

/** Returns the id of the batch. */
async function startCoolingBatch(): Promise<string> {
  const backend = createTestBackend();
  const item = createTestItem({ siteId: DEMO_SITE_ID });
  const batch = createTestBatch(item, { preparedAt: backend.clock.getCurrentTime() });
  backend.server.database.writeRows({ items: [item], batches: [batch] });
  await renderAppAs('staff', { backend, initialUrl: `/cooling/start?batchId=${batch.id}` });
  await typeTemperature('80');
  await pressButton('Start the clock');
  return batch.id;
}

async function enterCorrection(temperatureText: string) {
  await pressButton('Open the record');
  await pressButton('Correct this record');
  await pressButton(/change the temperature/);
  await typeTemperature(temperatureText);
  await pressButton(/^Next/);
  await fillField('Reason for the correction', 'Typing mistake');
}

test("correcting a fail to a pass clears the batch's cooling warning", async () => {
  const batchId = await startCoolingBatch();
  await pressButton(/Stop cooling early/);
  await typeTemperature('50');
  await pressButton('Next: add a note');
  await pressByRole('checkbox', 'Told the manager');
  await pressButton('Save reading');

  await enterCorrection('5');
  await pressButton('Save correction');
  await openUrl(`/batch/${batchId}`);

  expect(screen.getByRole('button', { name: /Mark used/ })).toBeOnTheScreen();
  expect(screen.queryByText(WARNING)).toBeNull();
});

test("correcting a pass to a fail raises the batch's cooling warning", async () => {
  const batchId = await startCoolingBatch();
  await pressButton('Add a reading');
  await typeTemperature('5');
  await pressButton('Save reading');

  await enterCorrection('50');
  await pressByRole('checkbox', 'Told the manager');
  await pressButton('Save correction');
  await openUrl(`/batch/${batchId}`);

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});
