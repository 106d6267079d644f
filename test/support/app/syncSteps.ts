import { MINUTE_MS, type CatalogItem, type Role } from '@lidmark/domain';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../../dev/demo/logins';
import { DEMO_TIME } from '../demoTime';
import {
  buildCreateBatchIntent,
  buildCreateRecordIntent,
  buildPrintIntent,
  createTestBatch,
  createTestItem,
} from '../domain';
import { dispatchIntents } from '../sync/testDevice';
import { runInApp } from './interactions';
import { createTestBackend, loadDeviceAs, renderAppAs, type TestApp } from './renderApp';

export async function renderKitchen(role: Role, initialUrl = '/more') {
  const backend = createTestBackend();
  const item = createTestItem({ siteId: DEMO_SITE_ID });
  const batch = createTestBatch(item, { preparedAt: DEMO_TIME });
  backend.server.database.writeRows({ items: [item], batches: [batch] });
  return { item, batch, app: await renderAppAs(role, { backend, initialUrl }) };
}

type Intent = Parameters<typeof dispatchIntents>[1];

export function dispatchInApp(app: TestApp, intent: Intent): Promise<void> {
  return runInApp(() => dispatchIntents(app.runtime, intent));
}

export function goOffline(app: TestApp): Promise<void> {
  return runInApp(() => app.services.network.setCondition('offline'));
}

export async function printNewBatch(app: TestApp, item: CatalogItem): Promise<void> {
  const creation = buildCreateBatchIntent(item, DEMO_TIME);
  const { batchId: id, labelCode } = creation.payload;
  await dispatchInApp(app, creation);
  await dispatchInApp(
    app,
    buildPrintIntent(createTestBatch(item, { id, labelCode }), { copies: 2 }),
  );
}

/** Saves a record with a photo whose upload never finishes. */
export async function saveRecordWithStalledPhoto(app: TestApp): Promise<void> {
  app.services.photoFiles.readPhoto = () => new Promise(() => undefined);
  const photo = { uri: 'file:///photo.jpg', width: 800, height: 600 };
  const owner = { siteId: DEMO_SITE_ID, userId: DEMO_LOGINS.staff.id };
  await runInApp(async () => {
    const photoId = await app.runtime.photoUploads.enqueuePhoto(photo, owner);
    await dispatchIntents(app.runtime, buildCreateRecordIntent({ photoId, target: 'Freezer' }));
  });
}

export async function handOverToManager(app: TestApp): Promise<void> {
  const session = app.runtime.session.getState();
  await runInApp(() => session.signOut(DEMO_LOGINS.staff.id));
  app.services.network.setCondition('online');
  await runInApp(() => session.signIn(DEMO_LOGINS.manager));
}

/** The manager's `winner` is earlier than the app's `loser`, and arrives after it. */
export async function loseConflict(app: TestApp, loser: Intent, winner: Intent): Promise<void> {
  const otherPhone = await loadDeviceAs('manager', app.backend);
  await dispatchIntents(otherPhone, winner);
  app.clock.advanceTime(MINUTE_MS);
  await dispatchInApp(app, loser);
  await otherPhone.syncNow();
  await app.syncNow();
}
