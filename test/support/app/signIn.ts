import type { Credentials } from '@lidmark/domain';
import { fillField, pressButton } from './interactions';

/** Submits the Sign In screen. */
export async function submitSignIn({ email, password }: Credentials): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
