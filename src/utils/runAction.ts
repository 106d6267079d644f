import { describeError } from './describeError';
import { showToast } from './showToast';

/** Runs a user's action. A failure is shown as a toast and resolves to false, so input is kept. */
export async function runAction(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    showToast({ message: describeError(error), tone: 'danger' });
    return false;
  }
}
