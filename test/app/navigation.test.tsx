import { screen } from '@testing-library/react-native';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { pressButton, renderApp, renderAppAs, restartApp, runInApp } from '../support/app';

test('opens Sign In when nobody is signed in', async () => {
  const app = await renderApp();

  expect(app.getPathname()).toBe('/sign-in');
});

test('opens Home after sign-in', async () => {
  const app = await renderApp();

  await runInApp(() => app.runtime.session.getState().signIn(DEMO_LOGINS.staff));

  expect(app.getPathname()).toBe('/');
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('opens Sign In after sign-out', async () => {
  const app = await renderAppAs('staff', { initialUrl: '/more' });

  await runInApp(() => app.runtime.session.getState().signOut(DEMO_LOGINS.staff.id));

  expect(app.getPathname()).toBe('/sign-in');
});

test('opens a deep link for a signed-in user', async () => {
  const app = await renderAppAs('staff', { initialUrl: '/stock' });

  expect(app.getPathname()).toBe('/stock');
});

test('redirects a deep link to Sign In when nobody is signed in', async () => {
  const app = await renderApp({ initialUrl: '/stock' });

  expect(app.getPathname()).toBe('/sign-in');
});

test('keeps the session across a restart without a connection', async () => {
  const app = await renderAppAs('staff');
  await runInApp(() => app.services.network.setCondition('offline'));

  const restartedApp = await restartApp(app);

  expect(restartedApp.getPathname()).toBe('/');
});

test('opens Home from an unknown link', async () => {
  const app = await renderAppAs('staff', { initialUrl: '/no-such-screen' });

  await pressButton('Go to Home');

  expect(app.getPathname()).toBe('/');
});

test('redirects an unknown link to Sign In when nobody is signed in', async () => {
  const app = await renderApp({ initialUrl: '/no-such-screen' });

  expect(app.getPathname()).toBe('/sign-in');
});
