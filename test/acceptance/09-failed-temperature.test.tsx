import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderAppAs } from '../support/app';
import {
  createScheduledBackend,
  readServerRecords,
  typeTemperature,
} from '../support/app/recordSteps';

async function enterFailingReading() {
  const backend = createScheduledBackend({ target: 'Walk-in fridge', minC: 0, maxC: 5 });
  const app = await renderAppAs('staff', { backend, initialUrl: '/records' });
  await pressButton(/Walk-in fridge/);
  await typeTemperature('8');
  await pressButton('Next: add a note');
  return app;
}

test('8 °C for a fridge of 0 to 5 °C cannot be saved without a note', async () => {
  const app = await enterFailingReading();

  await pressButton('Save record');

  expect(screen.getByText('A fail needs a note. Say what you did about it.')).toBeOnTheScreen();
  expect(await readServerRecords(app)).toEqual([]);
});

test('with a note, the reading is stored as a fail', async () => {
  const app = await enterFailingReading();

  await fillField('Note', 'Moved the food to Fridge 2');
  await pressButton('Save record');

  expect(await readServerRecords(app)).toMatchObject([
    { value: 8, result: 'fail', note: 'Moved the food to Fridge 2' },
  ]);
});
