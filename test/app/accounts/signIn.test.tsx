import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import {
  createTestBackend,
  fillField,
  flushUpdates,
  openUrl,
  pressButton,
  renderApp,
  renderAppAs,
  runInApp,
  type TestApp,
} from '../../support/app';
import { submitSignIn } from '../../support/app/signIn';

const COOK = DEMO_LOGINS.staff;
const DISABLED_MESSAGE = 'Account disabled, contact your administrator';
const NEW_PASSWORD = 'three ripe tomatoes';

describe('Sign In', () => {
  test('opens Home after correct credentials, whatever the case of the e-mail', async () => {
    const app = await renderApp();

    await submitSignIn({ ...COOK, email: ' Cook@Lidmark.test ' });

    expect(app.getPathname()).toBe('/');
  });

  test('keeps the input after a wrong password', async () => {
    await renderApp();

    await submitSignIn({ ...COOK, password: 'wrong' });

    expect(screen.getByText('The e-mail or password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(COOK.email);
  });

  test('dismisses the keyboard after a refusal, so that the reason is in view', async () => {
    await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await submitSignIn({ ...COOK, password: 'wrong' });

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('shows an error under each empty field', async () => {
    await renderApp();

    await pressButton('Sign in');

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  test('sends one request for two presses of the return key', async () => {
    const app = await renderApp();
    await fillField('E-mail', COOK.email);
    await fillField('Password', COOK.password);

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await flushUpdates();

    expect(app.services.network.calledRoutes.filter((name) => name === 'login')).toHaveLength(1);
  });

  test('succeeds on a second try after a connection failure', async () => {
    const app = await renderApp();
    await runInApp(() => app.services.network.setCondition('offline'));
    await submitSignIn(COOK);
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();

    await runInApp(() => app.services.network.setCondition('online'));
    await pressButton('Sign in');

    expect(app.getPathname()).toBe('/');
  });

  test('leads back to the name picker on a locked device', async () => {
    const app = await renderAppAs('staff');
    await runInApp(() => app.runtime.session.getState().lockDevice());
    await openUrl('/sign-in');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/switch-user');
  });

  test('fills the e-mail from the link', async () => {
    await renderApp({ initialUrl: `/sign-in?email=${COOK.email}` });

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(COOK.email);
  });
});

describe('a disabled account', () => {
  test.each([
    [COOK.password, DISABLED_MESSAGE],
    ['wrong', 'The e-mail or password is wrong.'],
  ])('with the password "%s" shows "%s"', async (password, expectedMessage) => {
    const backend = createTestBackend();
    backend.server.updateUser(COOK.id, { status: 'disabled' });
    await renderApp({ backend });

    await submitSignIn({ ...COOK, password });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is signed out with the reason on its next request', async () => {
    const app = await renderAppAs('staff');
    app.server.updateUser(COOK.id, { status: 'disabled' });

    await runInApp(() => app.runtime.syncNow());

    expect(app.getPathname()).toBe('/sign-in');
    expect(screen.getByText(DISABLED_MESSAGE)).toBeOnTheScreen();
  });

  test("leaves none of the site's rows on the phone", async () => {
    const app = await renderAppAs('staff', { backend: createTestBackend({ hasDemoData: true }) });
    const readStorage = () => [...app.services.storage.entries.values()].join();
    expect(readStorage()).toContain('Chicken stock');
    app.server.updateUser(COOK.id, { status: 'disabled' });

    await runInApp(() => app.runtime.syncNow());

    expect(readStorage()).not.toContain('Chicken stock');
  });
});

describe('Forgot password', () => {
  async function requestCode(email: string): Promise<TestApp> {
    const app = await renderApp();
    await fillField('E-mail', email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    return app;
  }

  async function submitCode(code: string) {
    await fillField('Code', code);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save and sign in');
  }

  test('the mailed code sets the password and signs in', async () => {
    const app = await requestCode(COOK.email);

    await submitCode(/\d{8}/.exec(app.server.sentMails[0]?.text ?? '')?.[0] ?? '');

    expect(app.server.database.users.get(COOK.id)?.password).toBe(NEW_PASSWORD);
    expect(app.getPathname()).toBe('/');
  });

  test('an unknown address leads to the same screen', async () => {
    await requestCode('nobody@lidmark.test');

    expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
  });

  test('a wrong code keeps the new password', async () => {
    await requestCode('nobody@lidmark.test');

    await submitCode('12345678');

    expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });
});
