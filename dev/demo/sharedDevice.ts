import type { AppServices } from '../../src/services/AppServices';
import { loadAppRuntime } from '../../src/stores/appRuntime';
import { DEMO_LOGINS } from './logins';

export const DEMO_PINS = { admin: '3690', manager: '1470', staff: '2580' } as const;

/** Signs in the three test logins with their PINs. The device then starts at its name picker. */
export async function provisionSharedDevice(services: AppServices): Promise<void> {
  const runtime = await loadAppRuntime(services);
  const session = runtime.session.getState();
  if (session.accounts.length > 0) return;
  for (const role of ['admin', 'manager', 'staff'] as const) {
    await session.signIn(DEMO_LOGINS[role]);
    await session.setPin(DEMO_PINS[role]);
  }
  await runtime.syncNow();
}
