import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
  renderAppAs,
  type TestApp,
} from '../support/app';
import { submitSignIn } from '../support/app/signIn';

const EMAIL = 'nia@lidmark.test';

/** Adds a staff user as the administrator, and signs in on a second phone with the shown password. */
async function signInAsNewStaffUser(): Promise<{ app: TestApp; password: string }> {
  const adminApp = await renderAppAs('admin', { initialUrl: '/more' });
  await pressButton(/Team/);
  await pressButton('Add user');
  await fillField('Name', 'Nia Bell');
  await fillField('E-mail', EMAIL);
  await pressButton('Create account');
  const password = String(screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children);
  adminApp.unmount();

  const app = await renderApp({ backend: adminApp.backend });
  await submitSignIn({ email: EMAIL, password });
  return { app, password };
}

test('a new staff user signs in and is forced to change their password', async () => {
  const { app } = await signInAsNewStaffUser();

  expect(app.getPathname()).toBe('/choose-password');
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

test('after changing their password, the staff user has no Catalog or Team', async () => {
  const { password } = await signInAsNewStaffUser();

  await fillField('Temporary password', password);
  await fillField('New password', 'three ripe tomatoes');
  await pressButton('Save password');
  await pressByRole('tab', 'More');

  expect(screen.getByRole('button', { name: /Shopping lists/ })).toBeOnTheScreen();
  expect(screen.queryByText('Catalog')).toBeNull();
  expect(screen.queryByText('Team')).toBeNull();
});
