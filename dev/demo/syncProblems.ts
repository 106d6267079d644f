import {
  DAY_MS,
  generateId,
  generateLabelCode,
  isQuantityEvent,
  type Batch,
  type MutationIntent,
} from '@lidmark/domain';
import type { Api } from '../../src/services/api/Api';
import { loadAppRuntime, type AppRuntime } from '../../src/stores/appRuntime';
import { getActiveAccount } from '../../src/stores/sessionStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { DEMO_LOGINS, DEMO_SITE_ID, type DemoLogin } from './logins';

async function signInAndSync(services: FakeServices, login: DemoLogin): Promise<AppRuntime> {
  const runtime = await loadAppRuntime(services);
  await runtime.session.getState().signIn(login);
  await runtime.syncNow();
  return runtime;
}

async function dispatchIntents(runtime: AppRuntime, ...intents: MutationIntent[]): Promise<void> {
  const actor = getActiveAccount(runtime.session.getState())?.user;
  if (!actor) throw new Error('dispatchIntents needs an active user');
  await runtime.dispatcher.dispatchMutations({ actor, siteId: DEMO_SITE_ID }, intents);
}

function buildReprintIntent(parent: Batch, { getCurrentTime, getRandomBytes }: FakeServices) {
  const payload = {
    batchId: generateId(),
    parentId: parent.id,
    labelCode: generateLabelCode(getRandomBytes),
    itemName: parent.itemNameSnapshot,
    allergens: parent.allergensSnapshot,
    quantity: parent.remaining,
    containerCount: 1,
    preparedAt: getCurrentTime(),
    expiresAt: parent.expiresAt,
    knownEventIds: parent.events.filter(isQuantityEvent).map(({ id }) => id),
  };
  return { type: 'batch.reprint', payload } satisfies MutationIntent;
}

/**
 * Plays a shift of two phones in the demo kitchen. It leaves the manager signed in on `services`
 * with three notices, a rejected change and a held change.
 */
export async function provisionSyncProblems(services: FakeServices, api: Api): Promise<void> {
  const { clock } = services;
  const phone = await signInAndSync(services, DEMO_LOGINS.manager);
  const otherPhone = await signInAndSync(createFakeServices({ api, clock }), DEMO_LOGINS.staff);
  const [counted, discarded, reprinted, mislabelled, held] = [
    ...phone.replica.getState().rows.batches.values(),
  ].filter(
    ({ remaining, expiresAt }) => remaining > 1 && expiresAt > clock.getCurrentTime() + DAY_MS,
  );
  if (!counted || !discarded || !reprinted || !mislabelled || !held) {
    throw new Error('provisionSyncProblems needs 5 active batches');
  }

  await dispatchIntents(phone, {
    type: 'batch.count',
    payload: { batchId: counted.id, remaining: counted.remaining + 1 },
  });
  clock.advanceTime(1000);
  await dispatchIntents(
    otherPhone,
    { type: 'batch.use', payload: { batchId: counted.id, quantity: counted.remaining } },
    {
      type: 'batch.discard',
      payload: { batchId: discarded.id, quantity: null, reason: 'spoiled' },
    },
    buildReprintIntent(reprinted, services),
  );
  await otherPhone.syncNow();
  clock.advanceTime(1000);
  const { id: batchId, labelCode: printedCode, expiresAt } = mislabelled;
  await dispatchIntents(
    phone,
    { type: 'batch.use', payload: { batchId: discarded.id, quantity: null } },
    { type: 'batch.use', payload: { batchId: reprinted.id, quantity: 1 } },
    {
      type: 'batch.recordPrint',
      payload: { batchId, copies: 1, printedCode, printedExpiresAt: expiresAt + DAY_MS },
    },
  );
  await phone.syncNow();

  const session = phone.session.getState();
  await session.signIn(DEMO_LOGINS.staff);
  await dispatchIntents(phone, { type: 'batch.use', payload: { batchId: held.id, quantity: 1 } });
  await session.signOut(DEMO_LOGINS.staff.id);
  await session.signIn(DEMO_LOGINS.manager);
}
