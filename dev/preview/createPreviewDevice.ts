import { createHttpApi } from '../../src/services/api/httpApi';
import { createDemoServer } from '../demo/createDemoServer';
import { DEMO_LOGINS } from '../demo/logins';
import { provisionSharedDevice } from '../demo/sharedDevice';
import { provisionSyncProblems } from '../demo/syncProblems';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeViewfinder } from '../fakes/FakeViewfinder';
import { provisionDevice } from '../fakes/provisionDevice';
import type { CaughtMail } from '../mail/mailCatcher';
import { downloadFile, openFileDialog, persistStorage } from './browserAdapters';
import type { PreviewDevice } from './PreviewDevice';
import type { PreviewOptions } from './previewOptions';

async function fetchCaughtMail(): Promise<CaughtMail[]> {
  const inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL;
  return inboxUrl ? (await fetch(inboxUrl)).json() : [];
}

function connectServer({ api: apiUrl, kitchen }: PreviewOptions, { getCurrentTime }: FakeClock) {
  if (apiUrl) return { server: null, api: createHttpApi(apiUrl), listMail: fetchCaughtMail };
  const server = createDemoServer({ getCurrentTime, isEmpty: kitchen === 'empty' });
  return { server, api: server.createApi(), listMail: async () => [...server.sentMails] };
}

export async function createPreviewDevice(options: PreviewOptions): Promise<PreviewDevice> {
  const clock = new FakeClock(options.now ? Number(options.now) : undefined);
  const { server, api, listMail } = connectServer(options, clock);
  const services = createFakeServices({
    api,
    clock,
    Viewfinder: FakeViewfinder,
    DateTimePicker: FakeDateTimePicker,
    openFileDialog,
  });

  services.fileSharing.subscribe(downloadFile);
  document.addEventListener('visibilitychange', () =>
    services.lifecycle.setForeground(!document.hidden),
  );
  if (options.camera === 'denied' || options.camera === 'undetermined') {
    services.camera.permission = options.camera;
  }
  // A reload resets the in-memory server, so its device must be reset with it.
  if (options.api) {
    persistStorage(services.storage, `preview.storage.${options.api}`);
    persistStorage(services.secureStorage, `preview.secureStorage.${options.api}`);
  }

  if (options.as === 'shared') await provisionSharedDevice(services);
  if (options.as === 'conflicts' && server) await provisionSyncProblems(services, api);
  await provisionDevice(services, {
    credentials: Object.entries(DEMO_LOGINS).find(([role]) => role === options.as)?.[1],
    hasPrinter: options.printer !== 'none',
  });
  return { services, server, listMail };
}
