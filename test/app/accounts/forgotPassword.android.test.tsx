import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { fillField, pressButton, renderApp, runInApp } from '../../support/app';

test('the back button returns from the code to the e-mail address', async () => {
  await renderApp();
  await fillField('E-mail', DEMO_LOGINS.staff.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');

  await runInApp(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
