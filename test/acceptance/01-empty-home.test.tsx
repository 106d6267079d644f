import { screen } from '@testing-library/react-native';
import { createDemoServer } from '../../dev/demo/createDemoServer';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { renderApp } from '../support/app';
import { submitSignIn } from '../support/app/signIn';
import { DEMO_TIME } from '../support/demoTime';

function renderFreshOrganization() {
  const clock = new FakeClock(DEMO_TIME);
  const { getCurrentTime } = clock;
  const server = createDemoServer({ getCurrentTime, isEmpty: true, roles: ['admin'] });
  return renderApp({ backend: { clock, server }, hasPrinter: false });
}

test('a fresh organization opens at Sign In without a sign-up option', async () => {
  await renderFreshOrganization();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign up|register|create an account/i)).toBeNull();
});

test('its administrator signs in to a Home with zero counts and the first steps', async () => {
  await renderFreshOrganization();

  await submitSignIn(DEMO_LOGINS.admin);

  const tiles = ['0 Expired', '0 Expiring today', '0 Low stock', '0 Open shopping lists'];
  for (const name of [...tiles, /Set up the printer/, /Add your items/, /Add your team/]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});
