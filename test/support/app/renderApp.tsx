import type { Credentials, Role } from '@lidmark/domain';
import { act, renderRouter } from 'expo-router/testing-library';
import { use, type ReactNode } from 'react';
import type { FakeServer } from '../../../dev/api/FakeServer';
import { createDemoServer } from '../../../dev/demo/createDemoServer';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeDateTimePicker } from '../../../dev/fakes/FakeDateTimePicker';
import { FakeViewfinder } from '../../../dev/fakes/FakeViewfinder';
import { provisionDevice } from '../../../dev/fakes/provisionDevice';
import { AppProviders } from '../../../src/components/app/AppProviders';
import { AppRuntimeContext } from '../../../src/hooks/useAppRuntime';
import { loadAppRuntime, type AppRuntime } from '../../../src/stores/appRuntime';
import { DEMO_TIME } from '../demoTime';
import { flushUpdates } from './interactions';

/** A server and the clock that it shares with its devices. */
export interface TestBackend {
  server: FakeServer;
  clock: FakeClock;
}

interface TestBackendOptions {
  /** Without it, the organization has one site, the three test logins and no rows. */
  hasDemoData?: boolean;
  startTime?: number;
}

interface DeviceOptions {
  backend?: TestBackend;
  hasPrinter?: boolean;
}

interface RenderOptions extends DeviceOptions {
  initialUrl?: string;
  /** Runs after the first sync and before the app mounts. */
  prepareDevice?(services: FakeServices): void | Promise<void>;
}

export type TestApp = Awaited<ReturnType<typeof mountApp>>;

export function createTestBackend(options: TestBackendOptions = {}): TestBackend {
  const clock = new FakeClock(options.startTime ?? DEMO_TIME);
  const { getCurrentTime } = clock;
  return { clock, server: createDemoServer({ getCurrentTime, isEmpty: !options.hasDemoData }) };
}

async function createDevice(
  backend: TestBackend,
  user: Role | Credentials | undefined,
  hasPrinter = true,
): Promise<FakeServices> {
  const services = createFakeServices({
    api: backend.server.createApi(),
    clock: backend.clock,
    Viewfinder: FakeViewfinder,
    DateTimePicker: FakeDateTimePicker,
  });
  const credentials = typeof user === 'string' ? DEMO_LOGINS[user] : user;
  await provisionDevice(services, { credentials, hasPrinter });
  return services;
}

/** A signed-in device without a UI, which syncs only on `syncNow`. The router allows one UI. */
export async function loadDeviceAs(user: Role | Credentials, backend: TestBackend) {
  return loadAppRuntime(await createDevice(backend, user));
}

async function mountApp(backend: TestBackend, services: FakeServices, initialUrl = '/') {
  const mounted: { runtime?: AppRuntime | null } = {};
  function RuntimeProbe() {
    mounted.runtime = use(AppRuntimeContext);
    return null;
  }
  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services}>
        <RuntimeProbe />
        {children}
      </AppProviders>
    );
  }

  const view = renderRouter('./app', { initialUrl, wrapper: Providers });
  await flushUpdates();
  const { runtime } = mounted;
  if (!runtime) throw new Error('AppProviders did not load the runtime');

  return {
    ...backend,
    backend,
    services,
    runtime,
    getPathname: view.getPathname,
    unmount: view.unmount,
    /** Pushes the queue and pulls the server's changes. */
    syncNow: () => act(() => runtime.syncNow()),
  };
}

async function startDevice(user: Role | Credentials | undefined, options: RenderOptions) {
  const { backend = createTestBackend(), hasPrinter, initialUrl, prepareDevice } = options;
  const services = await createDevice(backend, user, hasPrinter);
  await prepareDevice?.(services);
  return mountApp(backend, services, initialUrl);
}

/** Renders the real routes on a device where nobody is signed in. */
export function renderApp(options: RenderOptions = {}): Promise<TestApp> {
  return startDevice(undefined, options);
}

/** Renders the real routes, signed in and synced. A role selects that test login. */
export function renderAppAs(user: Role | Credentials, options: RenderOptions = {}) {
  return startDevice(user, options);
}

/** Ends the app and starts it again on the same storage. */
export function restartApp(app: TestApp, initialUrl?: string): Promise<TestApp> {
  app.unmount();
  return mountApp(app.backend, app.services, initialUrl);
}
