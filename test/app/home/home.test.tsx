import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lidmark/domain';
import { screen } from '@testing-library/react-native';
import { DEMO_SECOND_SITE_ID } from '../../../dev/demo/logins';
import {
  advanceTimers,
  createTestBackend,
  fillField,
  pressButton,
  pressByRole,
  renderAppAs,
  restartApp,
  runInApp,
  type TestApp,
} from '../../support/app';
import {
  createBackendWith,
  createSiteBatch,
  createSiteItem,
} from '../../support/stock/stockFixtures';

const prawns = createSiteItem('Prawns');
const rice = createSiteItem('Rice');
const soup = createSiteItem('Soup');
const lemons = createSiteItem('Lemons', { lowStockThreshold: 5 });

function renderStockedHome() {
  const backend = createBackendWith({
    items: [prawns, rice, soup, lemons],
    batches: [
      createSiteBatch(prawns, -HOUR_MS),
      createSiteBatch(rice, 30_000),
      createSiteBatch(soup, 20 * HOUR_MS),
    ],
  });
  return renderAppAs('staff', { backend });
}

function listShownItemNames(): unknown[] {
  return screen.getAllByText(/^(Prawns|Rice|Soup|Lemons)$/).map(({ props }) => props.children);
}

describe('tiles', () => {
  test.each([
    ['1 Expired', 'Prawns'],
    ['1 Expiring today', 'Rice'],
    ['1 Low stock', 'Lemons'],
  ])('%s opens a list of only %s', async (tile, expectedName) => {
    await renderStockedHome();

    await pressButton(tile);

    expect(listShownItemNames()).toEqual([expectedName]);
  });

  test('a tile replaces an earlier search in Stock', async () => {
    await renderStockedHome();
    await pressButton('1 Expired');
    await fillField('Search stock', 'soup');
    await pressByRole('tab', 'Home');

    await pressButton('1 Expired');

    expect(listShownItemNames()).toEqual(['Prawns']);
  });

  test('the minute tick moves a batch from expiring to expired', async () => {
    const app = await renderStockedHome();

    app.clock.advanceTime(MINUTE_MS);
    await advanceTimers(MINUTE_MS);

    expect(screen.getByRole('button', { name: '2 Expired' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '0 Expiring today' })).toBeOnTheScreen();
  });
});

test('Use first lists the unexpired batches by expiry', async () => {
  await renderStockedHome();

  expect(listShownItemNames()).toEqual(['Rice', 'Soup']);
});

test('the allergen warning opens the mislabelled batches', async () => {
  const batch = createSiteBatch(soup, DAY_MS, { allergensSnapshot: [] });
  const app = await renderAppAs('staff', {
    backend: createBackendWith({ items: [soup], batches: [batch] }),
  });

  await pressButton(/Relabel 1 batch now/);

  expect(app.getPathname()).toBe('/allergen-warnings');
});

describe('first steps', () => {
  test('role staff sees only the printer step', async () => {
    await renderAppAs('staff', { hasPrinter: false });

    expect(screen.getByText('Set up the printer')).toBeOnTheScreen();
    expect(screen.queryByText(/^Add your/)).toBeNull();
  });

  test('they are gone once there is a printer, an item and a colleague', async () => {
    await renderAppAs('admin', { backend: createBackendWith({ items: [soup] }) });

    expect(screen.queryByText('First steps')).toBeNull();
  });

  test('they stay hidden after a restart', async () => {
    const app = await renderAppAs('staff', { hasPrinter: false });

    await pressButton('Hide first steps');
    await restartApp(app);

    expect(screen.getByText('Use first')).toBeOnTheScreen();
    expect(screen.queryByText('First steps')).toBeNull();
  });
});

describe('several sites', () => {
  function renderDemo(initialUrl = '/') {
    return renderAppAs('admin', { backend: createTestBackend({ hasDemoData: true }), initialUrl });
  }

  function getOpenSiteId(app: TestApp) {
    return app.runtime.replica.getState().site?.id;
  }

  test('the switcher opens Home of the chosen site', async () => {
    await renderDemo();

    await pressButton('Harbour Street, switch site');
    await pressButton(/Market Lane/);

    expect(
      await screen.findByRole('button', { name: 'Market Lane, switch site' }),
    ).toBeOnTheScreen();
  });

  test('a card of the overview opens Home of its site', async () => {
    const app = await renderDemo('/overview');

    await pressButton(/Market Lane/);

    expect(getOpenSiteId(app)).toBe(DEMO_SECOND_SITE_ID);
    expect(app.getPathname()).toBe('/');
  });

  test('offline after a restart, the overview shows the last result with its time', async () => {
    const app = await renderDemo('/overview');
    await runInApp(() => app.services.network.setCondition('offline'));
    app.clock.advanceTime(DAY_MS);

    await restartApp(app, '/overview');

    expect(screen.getByText('These figures are from yesterday at 10:42.')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 Expired stock')).toBeOnTheScreen();
  });

  test('offline without an earlier result, the overview asks for a connection', async () => {
    await renderAppAs('admin', {
      backend: createTestBackend({ hasDemoData: true }),
      initialUrl: '/overview',
      prepareDevice: (services) => services.network.setCondition('offline'),
    });

    expect(screen.getByText('The site overview needs a connection')).toBeOnTheScreen();
  });

  test('a user with one site cannot open the overview', async () => {
    await renderAppAs('staff', { initialUrl: '/overview' });

    expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
  });
});
