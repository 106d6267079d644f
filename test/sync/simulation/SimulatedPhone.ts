import type { User } from '@lidmark/domain';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { SeededRandom } from '../../../dev/demo/SeededRandom';
import { NetworkError } from '../../../src/services/api/Api';
import type { AppServices } from '../../../src/services/AppServices';
import { loadAppRuntime, type AppRuntime } from '../../../src/stores/appRuntime';
import { TEST_PASSWORD } from '../../support/server';
import { FaultyTransport } from './FaultyTransport';
import type { SimulatedServer } from './SimulatedServer';

const PIN = '4821';

/** One run of the app. Once killed, it reaches neither storage nor the network. */
class AppProcess {
  isKilled = false;
  remainingWriteCount = Infinity;

  async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.remainingWriteCount === 0) this.isKilled = true;
    if (this.isKilled) throw new Error('The app process was killed before this storage write');
    this.remainingWriteCount -= 1;
    await write();
  }
}

function createProcessServices(device: AppServices, appProcess: AppProcess): AppServices {
  const { api, storage, secureStorage } = device;
  return {
    ...device,
    api: {
      async callRoute(name, input, accessToken) {
        if (appProcess.isKilled) throw new NetworkError(`A killed app cannot call route ${name}`);
        return api.callRoute(name, input, accessToken);
      },
    },
    storage: {
      listKeys: () => storage.listKeys(),
      getItem: (key) => storage.getItem(key),
      getItems: (keys) => storage.getItems(keys),
      setItem: (key, value) => appProcess.runWrite(() => storage.setItem(key, value)),
      async removeItems(keys) {
        for (const key of keys) await appProcess.runWrite(() => storage.removeItems([key]));
      },
    },
    secureStorage: {
      getItem: (key) => secureStorage.getItem(key),
      setItem: (key, value) => appProcess.runWrite(() => secureStorage.setItem(key, value)),
      removeItem: (key) => appProcess.runWrite(() => secureStorage.removeItem(key)),
    },
  };
}

/** The real stores and sync engine on storage that outlives the app. */
export class SimulatedPhone {
  readonly transport: FaultyTransport;
  clockErrorMs = 0;
  private readonly device: AppServices;
  private appProcess = new AppProcess();
  private loadedRuntime: AppRuntime | undefined;

  constructor(
    readonly users: readonly User[],
    server: SimulatedServer,
    random: SeededRandom,
  ) {
    this.transport = new FaultyTransport(server, random);
    this.device = {
      ...createFakeServices({ api: this.transport }),
      getCurrentTime: () => server.clock.now + this.clockErrorMs,
    };
  }

  get runtime(): AppRuntime {
    if (!this.loadedRuntime) throw new Error('restartApp must be called before runtime is read');
    return this.loadedRuntime;
  }

  get isKilled(): boolean {
    return this.appProcess.isKilled;
  }

  killAfterWrites(writeCount: number): void {
    this.appProcess.remainingWriteCount = writeCount;
  }

  async restartApp(): Promise<void> {
    this.appProcess.isKilled = true;
    this.appProcess = new AppProcess();
    this.loadedRuntime = await loadAppRuntime(createProcessServices(this.device, this.appProcess));
  }

  /** Makes `user` the active user: by PIN where one is set, and otherwise by password. */
  async switchUser(user: User): Promise<void> {
    const session = this.runtime.session.getState();
    if (session.activeUserId === user.id) return;
    await session.lockDevice();
    const hasPin = session.pinUserIds.includes(user.id);
    if (hasPin && (await session.unlockDevice(user.id, PIN)).isCorrect) return;
    await session.signIn({ email: user.email, password: TEST_PASSWORD });
    await session.setPin(PIN);
  }
}
