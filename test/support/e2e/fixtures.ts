import type { Role } from '@lidmark/domain';
import { expect, test as baseTest, type Page } from '@playwright/test';
import type {} from '../../../dev/preview/PreviewDevice';
import { DEMO_TIME } from '../demoTime';

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

interface OpenAppOptions {
  /** Without one, the app starts at Sign In. `PreviewOptions` describes the other two. */
  role?: Role | 'shared' | 'conflicts';
  path?: string;
  /** A new organization instead of the demo kitchen. */
  isEmpty?: boolean;
  hasPrinter?: boolean;
  cameraPermission?: 'undetermined' | 'denied';
  startTime?: number;
  /** A real server instead of the in-memory one. The app then uses the system clock. */
  apiUrl?: string;
}

interface AppFixtures {
  /** Loads the preview. Its fakes are `window.lidmark` inside `page.evaluate`. */
  openApp(options?: OpenAppOptions): Promise<void>;
}

function buildPreviewPath(options: OpenAppOptions, fontScale: number): string {
  const { role, path = '/', isEmpty, hasPrinter = true, startTime = DEMO_TIME, apiUrl } = options;
  const query = new URLSearchParams({ panel: '0', api: apiUrl ?? '' });
  if (role) query.set('as', role);
  if (isEmpty) query.set('kitchen', 'empty');
  if (!hasPrinter) query.set('printer', 'none');
  if (!apiUrl) query.set('now', String(startTime));
  if (options.cameraPermission) query.set('camera', options.cameraPermission);
  if (fontScale !== 1) query.set('fontScale', String(fontScale));
  return `${path}${path.includes('?') ? '&' : '?'}${query}`;
}

async function simulateSafeArea(page: Page, insets: DeviceOptions['safeAreaInsets']) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend<DeviceOptions & AppFixtures>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  fontScale: [1, { option: true }],

  openApp: async ({ page, safeAreaInsets, fontScale }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // Leaves Metro's sockets unconnected, so that an edit cannot reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await simulateSafeArea(page, safeAreaInsets);

    await provideFixture(async (options = {}) => {
      await page.goto(buildPreviewPath(options, fontScale));
      await expect
        .poll(async () => pageErrors[0] ?? (await page.locator('#root').innerText()), {
          message: 'The app renders',
          intervals: [100],
          timeout: 60_000,
        })
        .not.toBe('');
      expect(pageErrors, 'Uncaught errors at start').toEqual([]);
    });

    expect(pageErrors, 'Uncaught errors in the page').toEqual([]);
  },
});
