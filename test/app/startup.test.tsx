import { render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Text } from 'react-native';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { AppProviders } from '../../src/components/app/AppProviders';
import { createTestBackend, flushUpdates, pressButton } from '../support/app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function createServices(): FakeServices {
  return createFakeServices({ api: createTestBackend().server.createApi() });
}

function createServicesWithFailingRead(): FakeServices {
  const services = createServices();
  jest.spyOn(services.storage, 'listKeys').mockRejectedValueOnce(new Error('listKeys failed'));
  return services;
}

async function startApp(services: FakeServices): Promise<void> {
  render(
    <AppProviders services={services}>
      <Text>First route</Text>
    </AppProviders>,
  );
  await flushUpdates();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(hideSplashScreen).mockClear();
});

test('keeps the splash screen while the stored state is loading', async () => {
  const services = createServices();
  jest.spyOn(services.storage, 'listKeys').mockReturnValue(new Promise(() => undefined));

  await startApp(services);

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('hides the splash screen once the stored state has loaded', async () => {
  await startApp(createServices());

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('replaces the splash screen with an error when the stored state fails to load', async () => {
  await startApp(createServicesWithFailingRead());

  expect(hideSplashScreen).toHaveBeenCalled();
  expect(screen.getByText('Lidmark hit a problem')).toBeOnTheScreen();
});

test('starts on Retry after a failed load', async () => {
  await startApp(createServicesWithFailingRead());

  await pressButton('Retry');

  expect(screen.getByText('First route')).toBeOnTheScreen();
});
