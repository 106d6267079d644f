import { createDefaultSiteSettings, type TemperatureUnit } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_SITE_ID } from '../../../dev/demo/logins';
import { createTestBackend, fillField, pressButton, renderAppAs } from '../../support/app';
import { typeTemperature } from '../../support/app/recordSteps';

async function startTwoStageCooling(temperatureUnit: TemperatureUnit) {
  const backend = createTestBackend();
  const { database } = backend.server;
  for (const site of database.sites.values()) database.saveSite({ ...site, temperatureUnit });
  const settings = createDefaultSiteSettings(DEMO_SITE_ID);
  const updatedAt = backend.clock.getCurrentTime();
  database.writeRows({ siteSettings: [{ ...settings, coolingRule: 'twoStage', updatedAt }] });
  await renderAppAs('staff', { backend, initialUrl: '/cooling/start' });
  await fillField('Food', 'Cooked rice');
  await typeTemperature('95');
  await pressButton('Start the clock');
}

test.each([
  ['F', '70', 'First stage passed'],
  ['F', '70.1', 'Still above 70 °F'],
  ['C', '21', 'First stage passed'],
  ['C', '21.1', 'Still above 21 °C'],
] as const)(
  'at a °%s site, a first-stage reading of %s shows "%s"',
  async (unit, text, expected) => {
    await startTwoStageCooling(unit);

    await pressButton('Add a reading');
    await typeTemperature(text);

    expect(screen.getByText(`${expected} · keep cooling`)).toBeOnTheScreen();
  },
);
