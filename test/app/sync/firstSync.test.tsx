import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS, DEMO_SECOND_SITE_ID } from '../../../dev/demo/logins';
import { NetworkError } from '../../../src/services/api/Api';
import { loadAppRuntime } from '../../../src/stores/appRuntime';
import {
  createTestBackend,
  pressButton,
  renderApp,
  renderAppAs,
  runInApp,
} from '../../support/app';
import { dispatchInApp, renderKitchen } from '../../support/app/syncSteps';
import { buildUseIntent } from '../../support/domain/intents';

describe('the first sync', () => {
  async function openSecondSiteOffline() {
    const backend = createTestBackend({ hasDemoData: true });
    const app = await renderAppAs('manager', { backend });
    await runInApp(() => app.services.network.setCondition('unreachable'));
    await runInApp(() => app.runtime.session.getState().selectSite(DEMO_SECOND_SITE_ID));
    return app;
  }

  test('offers a downloaded site while offline', async () => {
    const app = await openSecondSiteOffline();

    await pressButton('Go back to Harbour Street');

    expect(app.getPathname()).toBe('/');
  });

  test('finishes on Retry', async () => {
    const app = await renderApp({
      async prepareDevice(services) {
        await (await loadAppRuntime(services)).session.getState().signIn(DEMO_LOGINS.staff);
        jest.spyOn(services.api, 'callRoute').mockRejectedValueOnce(new NetworkError('Dropped'));
      },
    });

    await pressButton('Retry');

    expect(app.getPathname()).toBe('/');
  });

  test('tells a user who lost their last site that a change was not saved', async () => {
    const { app, batch } = await renderKitchen('staff');
    app.server.updateUser(DEMO_LOGINS.staff.id, { siteIds: [] });

    await dispatchInApp(app, buildUseIntent(batch.id, 1));

    expect(screen.getByText('You’re not on a site yet')).toBeOnTheScreen();
    expect(screen.getByText('1 change not saved')).toBeOnTheScreen();
  });

  test('explains that a user has no site', async () => {
    const app = await renderApp();
    app.server.updateUser(DEMO_LOGINS.staff.id, { siteIds: [] });

    await runInApp(() => app.runtime.session.getState().signIn(DEMO_LOGINS.staff));

    expect(screen.getByText('You’re not on a site yet')).toBeOnTheScreen();
  });
});
