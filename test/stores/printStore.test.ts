import {
  buildItemUpdate,
  DAY_MS,
  listMissingAllergens,
  toActor,
  type Allergen,
} from '@lidmark/domain';
import { createDemoServer } from '../../dev/demo/createDemoServer';
import { DEMO_LOGINS, DEMO_SITE_ID } from '../../dev/demo/logins';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { provisionDevice } from '../../dev/fakes/provisionDevice';
import { loadAppRuntime } from '../../src/stores/appRuntime';
import type { PrintOrder } from '../../src/stores/printStore';
import { getActiveAccount, getActiveSite } from '../../src/stores/sessionStore';
import { DEMO_TIME } from '../support/demoTime';
import { buildCreateBatchIntent, buildUseIntent, createTestItem } from '../support/domain';

const ITEM = createTestItem({ siteId: DEMO_SITE_ID });

async function createPhone() {
  const clock = new FakeClock(DEMO_TIME);
  const server = createDemoServer({ getCurrentTime: clock.getCurrentTime, isEmpty: true });
  server.database.writeRows({ items: [ITEM] });
  const services = createFakeServices({ api: server.createApi(), clock });
  await provisionDevice(services, { credentials: DEMO_LOGINS.manager, hasPrinter: true });
  const runtime = await loadAppRuntime(services);
  const account = getActiveAccount(runtime.session.getState());
  const site = getActiveSite(runtime.session.getState());
  if (!account || !site) throw new Error('provisionDevice left no active account and site');

  const printOrder = (order: PrintOrder) =>
    runtime.print.getState().printLabels(account, site, order);
  const listFailedLabels = () => runtime.print.getState().failedLabels;
  const listBatches = () => [...runtime.replica.getState().rows.batches.values()];
  const getItem = () => runtime.replica.getState().rows.items.get(ITEM.id);
  const scope = { actor: toActor(account.user), siteId: site.id };
  return {
    ...services,
    clock,
    services,
    runtime,
    printOrder,
    listFailedLabels,
    retryLabels: () => printOrder({ labels: listFailedLabels() }),
    listBatches,
    scope,
    setAllergens: (allergens: Allergen[]) =>
      runtime.dispatcher.dispatchMutations(scope, [
        { type: 'item.update', payload: buildItemUpdate(ITEM, { ...ITEM, allergens }) },
      ]),
    listMissingAllergens: () =>
      listBatches().flatMap((batch) => listMissingAllergens(batch, getItem())),
  };
}

function buildOrder(copies: number) {
  const intent = buildCreateBatchIntent(ITEM, DEMO_TIME, { containerCount: copies });
  const { batchId } = intent.payload;
  return { batchId, intents: [intent], labels: [{ batchId, copies }] };
}

async function createPhoneWithFailedOrder(copies: number) {
  const phone = await createPhone();
  const order = buildOrder(copies);
  phone.printer.setMode('refuse');
  await phone.printOrder(order);
  phone.printer.setMode('ready');
  return { phone, batchId: order.batchId };
}

test('sends nothing when the batch cannot be stored', async () => {
  const phone = await createPhone();
  phone.storage.isRefusingWrites = true;

  await expect(phone.printOrder(buildOrder(1))).rejects.toMatchObject({ name: 'StorageError' });

  expect(phone.printer.jobs).toEqual([]);
});

test('resolves when only the print count cannot be stored', async () => {
  const phone = await createPhone();
  phone.printer.subscribe(() => {
    phone.storage.isRefusingWrites = true;
  });

  const outcome = await phone.printOrder(buildOrder(1));

  expect(outcome).toEqual({ status: 'printed', writtenCount: 1, isCountStored: false });
});

test('sends failed labels once for two concurrent retries', async () => {
  const { phone } = await createPhoneWithFailedOrder(3);

  await Promise.all([phone.retryLabels(), phone.retryLabels()]);

  expect(phone.printer.jobs).toHaveLength(3);
});

test('counts each batch separately when a retry races a new print', async () => {
  const { phone } = await createPhoneWithFailedOrder(3);

  await Promise.all([phone.retryLabels(), phone.printOrder(buildOrder(2))]);

  expect(phone.listBatches()).toMatchObject([{ printCount: 3 }, { printCount: 2 }]);
});

test('keeps the failed labels of both when a retry and a new print fail', async () => {
  const { phone } = await createPhoneWithFailedOrder(3);
  phone.printer.setMode('refuse');

  await Promise.all([phone.retryLabels(), phone.printOrder(buildOrder(2))]);

  expect(phone.listFailedLabels()).toMatchObject([{ copies: 3 }, { copies: 2 }]);
});

test('keeps earlier failed labels when a new print succeeds', async () => {
  const { phone, batchId } = await createPhoneWithFailedOrder(3);

  await phone.printOrder(buildOrder(1));

  expect(phone.listFailedLabels()).toMatchObject([{ batchId, copies: 3 }]);
});

test('deducts another copy of a batch from its failed labels', async () => {
  const { phone, batchId } = await createPhoneWithFailedOrder(3);

  await phone.printOrder({ labels: [{ batchId, copies: 1 }] });

  expect(phone.listFailedLabels()).toMatchObject([{ batchId, copies: 2 }]);
});

test('does not retry the labels of a batch that was used meanwhile', async () => {
  const { phone, batchId } = await createPhoneWithFailedOrder(3);
  await phone.runtime.dispatcher.dispatchMutations(phone.scope, [buildUseIntent(batchId)]);

  await phone.retryLabels();

  expect(phone.printer.jobs).toEqual([]);
});

test('keeps the allergen warning until every corrected label is written', async () => {
  const phone = await createPhone();
  const { batchId, ...order } = buildOrder(3);
  await phone.printOrder(order);
  await phone.setAllergens(['celery', 'soya']);
  phone.printer.setMode({ failAfterJobs: 2 });

  await phone.printOrder({ labels: [{ batchId, copies: 3, isCorrection: true }] });
  expect(phone.listMissingAllergens()).toEqual(['soya']);
  await phone.retryLabels();

  expect(phone.listMissingAllergens()).toEqual([]);
});

test('keeps the warning for an allergen that was added in the middle of a correction', async () => {
  const phone = await createPhone();
  const { batchId, ...order } = buildOrder(3);
  await phone.printOrder(order);
  await phone.setAllergens(['celery', 'soya']);
  phone.printer.setMode({ failAfterJobs: 2 });
  await phone.printOrder({ labels: [{ batchId, copies: 3, isCorrection: true }] });
  await phone.setAllergens(['celery', 'milk', 'soya']);

  await phone.retryLabels();

  expect(phone.listMissingAllergens()).toEqual(['milk']);
});

test('does not retry the labels of a batch that has expired meanwhile', async () => {
  const { phone } = await createPhoneWithFailedOrder(3);
  phone.clock.advanceTime(4 * DAY_MS);

  const { status } = await phone.retryLabels();

  expect({ status, jobs: phone.printer.jobs }).toEqual({ status: 'skipped', jobs: [] });
});

test('reports the number of written labels while it prints', async () => {
  const phone = await createPhone();
  const writtenCounts = new Set<number | undefined>();
  phone.runtime.print.subscribe(({ progress }) => writtenCounts.add(progress?.writtenCount));

  await phone.printOrder(buildOrder(2));

  expect(writtenCounts).toEqual(new Set([undefined, 0, 1, 2]));
});

test('has nothing to retry after a restart that follows a complete print', async () => {
  const phone = await createPhone();
  await phone.printOrder(buildOrder(2));

  const restartedRuntime = await loadAppRuntime(phone.services);

  expect(restartedRuntime.print.getState().failedLabels).toEqual([]);
});
