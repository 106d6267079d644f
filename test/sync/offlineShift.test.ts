import { generateId, listNotices, MINUTE_MS, type MutationIntent } from '@lidmark/domain';
import { describeContract, type Contract } from '../contract/support/describeContract';
import {
  buildCreateBatchIntent,
  buildDiscardIntent,
  buildPrintIntent,
  buildReceiveIntent,
  buildUseIntent,
  createTestBatch,
  createTestItem,
} from '../support/domain';
import { TEST_PASSWORD } from '../support/server';
import { createTestDevice, loadTestDevice, type TestDevice } from '../support/sync';

async function createTwoPhones(contract: Contract) {
  const site = await contract.createSite();
  const item = createTestItem({ siteId: site.id });
  const batch = createTestBatch(item, {
    createdBy: (await contract.createUser(site, { role: 'manager' })).id,
  });
  await contract.backend.seedRows(site.orgId, { items: [item], batches: [batch] });
  async function createPhone() {
    const { email } = await contract.createUser(site);
    const credentials = { email, password: TEST_PASSWORD };
    return createTestDevice(contract.backend.api, credentials, () => contract.now);
  }
  return { site, item, batch, first: await createPhone(), second: await createPhone() };
}

function listNoticeKinds({ replica, session }: TestDevice): string[] {
  const userId = session.getState().activeUserId ?? '';
  return listNotices(replica.getState().serverRows.batches, userId).map(({ kind }) => kind);
}

async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.syncNow();
}

describeContract('two phones', (contract) => {
  test('stock received offline appears on the second phone after reconnecting', async () => {
    const { item, first, second } = await createTwoPhones(contract);
    const intent = buildReceiveIntent(item, '2027-01-15');
    first.services.network.setCondition('offline');
    await first.dispatchIntents(intent);
    await first.syncNow();
    expect([first.getFailure(), first.listEntryStatuses()]).toEqual(['offline', ['pending']]);

    first.services.network.setCondition('online');
    await syncInOrder(first, second);

    expect(second.getRows('batches').get(intent.payload.batchId)).toMatchObject({ remaining: 4 });
  });

  test('the same partial use sent twice makes one deduction', async () => {
    const { batch, first, second } = await createTwoPhones(contract);
    await first.dispatchIntents(buildUseIntent(batch.id, 1));
    first.services.network.setCondition('losingResponses');
    await first.syncNow();

    first.services.network.setCondition('online');
    await syncInOrder(first, second);

    expect(first.listEntryStatuses()).toEqual(['confirmed']);
    expect(second.getRows('batches').get(batch.id)?.remaining).toBe(3);
  });

  test('a label code collision keeps both batches and tells the later author to reprint', async () => {
    const { item, first, second } = await createTwoPhones(contract);
    for (const phone of [first, second]) {
      const intent = buildCreateBatchIntent(item, contract.now, { labelCode: '7K2MQ9XD4R' });
      const { batchId: id, labelCode, expiresAt } = intent.payload;
      const printIntent = buildPrintIntent(createTestBatch(item, { id, labelCode, expiresAt }));
      await phone.dispatchIntents(intent, printIntent);
    }

    await syncInOrder(first, second, first);

    expect(first.getRows('batches').size).toBe(3);
    expect([listNoticeKinds(first), listNoticeKinds(second)]).toEqual([[], ['wrongLabelCode']]);
  });

  test('a line ticked offline stays ticked when a pull lands before the push', async () => {
    const { site, first, second } = await createTwoPhones(contract);
    const [listId, lineId] = [generateId(), generateId()];
    const line = { id: lineId, itemId: null, name: 'Limes', category: '', qty: 1, unit: 'kg' };
    await first.dispatchIntents(
      { type: 'shoppingList.create', payload: { listId, title: 'Market' } },
      {
        type: 'shoppingLine.add',
        payload: { listId, lines: [line] },
      } as MutationIntent,
    );
    await syncInOrder(first, second);
    await first.dispatchIntents({
      type: 'shoppingLine.setChecked',
      payload: { listId, lineId, checked: true },
    });
    await second.dispatchIntents({
      type: 'shoppingList.rename',
      payload: { listId, title: 'Quay' },
    });
    await second.syncNow();

    const restarted = await loadTestDevice(first.services);
    const { cursor: since, mergePage } = restarted.replica.getState();
    const reader = await contract.createUser(site);
    await mergePage(site.id, since, await reader.pullChanges(since));

    expect(restarted.getRows('shoppingLists').get(listId)).toMatchObject({
      title: 'Quay',
      lines: [{ checked: true }],
    });
  });

  test.each(['winner', 'loser'])(
    'the earliest final state wins and the loser gets a notice when the %s syncs first',
    async (firstToSync) => {
      const { batch, first: winner, second: loser } = await createTwoPhones(contract);
      await winner.dispatchIntents(buildDiscardIntent(batch.id));
      loser.services.setClockSkew(MINUTE_MS);
      await loser.dispatchIntents(buildUseIntent(batch.id));

      await (firstToSync === 'winner' ? winner : loser).syncNow();
      await syncInOrder(winner, loser);

      expect(loser.getRows('batches').get(batch.id)?.status).toBe('discarded');
      expect([listNoticeKinds(winner), listNoticeKinds(loser)]).toEqual([[], ['superseded']]);
    },
  );

  test('a new epoch resends an acknowledged change without applying it twice', async () => {
    const { site, batch, first } = await createTwoPhones(contract);
    await first.dispatchIntents(buildUseIntent(batch.id, 1));
    await first.syncNow();
    await contract.backend.replaceEpoch(site.orgId);
    first.services.network.calledRoutes.length = 0;

    await first.syncNow();

    expect(first.services.network.calledRoutes).toContain('pushMutations');
    expect(first.listEntryStatuses()).toEqual(['confirmed']);
    expect(first.getRows('batches').get(batch.id)?.remaining).toBe(3);
  });
});
