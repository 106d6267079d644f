import { DAY_MS, generateId, HOUR_MS, MINUTE_MS, type Site } from '@lidmark/domain';
import {
  buildCreateRecordIntent,
  buildCreateScheduleIntent,
  createTestBatch,
  createTestItem,
  TEST_NOW,
} from '../support/domain';
import { describeContract, type ContractUser } from './support/describeContract';

const MONDAY_CHECK_AT = Date.parse('2027-01-11T08:00:00Z');

describeContract('getSiteOverview', (contract) => {
  let site: Site;
  let manager: ContractUser;

  beforeEach(async () => {
    site = await contract.createSite({ name: 'Harbour' });
    manager = await contract.createUser(site, { role: 'manager' });
  });

  async function listStatuses(user = manager) {
    return (await user.callRoute('getSiteOverview', {})).sites;
  }

  async function seedBatches({ id: siteId, orgId }: Site, ...expiries: number[]) {
    const item = createTestItem({ siteId });
    const batches = expiries.map((expiresAt) =>
      createTestBatch(item, { createdBy: manager.id, expiresAt }),
    );
    await contract.backend.seedRows(orgId, { items: [item], batches });
  }

  function buildFailedDelivery() {
    return buildCreateRecordIntent({ type: 'delivery', result: 'fail', note: 'Too warm' });
  }

  test('counts an item with several expired batches once, before any sweep', async () => {
    await seedBatches(site, TEST_NOW - 1, TEST_NOW - HOUR_MS);
    await seedBatches(site, TEST_NOW);

    expect(await listStatuses()).toMatchObject([{ expiredItemCount: 1 }]);
  });

  test('reports the checks since Monday and ignores those of last week', async () => {
    const schedule = buildCreateScheduleIntent({ timesOfDay: ['06:00', '08:00', '09:00'] });
    const { scheduleId } = schedule.payload;
    await manager.pushMutations(
      { ...schedule, occurredAt: TEST_NOW - 5 * DAY_MS },
      {
        ...buildCreateRecordIntent({ scheduleId, scheduledAt: MONDAY_CHECK_AT - 2 * HOUR_MS }),
        occurredAt: MONDAY_CHECK_AT - 2 * HOUR_MS,
      },
    );
    contract.now += MINUTE_MS;

    expect(await listStatuses()).toMatchObject([
      { doneCheckCount: 1, missedCheckCount: 1, overdueCheckCount: 1, completionRate: 1 / 3 },
    ]);
  });

  test('counts the failed records of this week, scheduled or not', async () => {
    await manager.pushMutations(buildFailedDelivery(), {
      ...buildFailedDelivery(),
      occurredAt: TEST_NOW - DAY_MS,
    });

    expect(await listStatuses()).toMatchObject([{ failCount: 1, completionRate: null }]);
  });

  test('does not count a fail that was corrected to a pass', async () => {
    const failure = buildFailedDelivery();
    await manager.pushMutations(failure, {
      type: 'record.correct',
      payload: {
        recordId: generateId(),
        correctsId: failure.payload.recordId,
        correctionReason: 'Wrong button',
        value: 3,
        result: 'pass',
        note: '',
        photoId: null,
      },
    });

    expect(await listStatuses()).toMatchObject([{ failCount: 0 }]);
  });

  test('orders sites with open problems first, then those with fails, then the rest', async () => {
    const clearSite = await contract.createSite({ orgId: site.orgId, name: 'Abbey' });
    const expiredSite = await contract.createSite({ orgId: site.orgId, name: 'Wharf' });
    const admin = await contract.createUser(site, { role: 'admin' });
    await seedBatches(expiredSite, TEST_NOW - 1);
    await manager.pushMutations(buildFailedDelivery());

    const siteIds = (await listStatuses(admin)).map(({ siteId }) => siteId);

    expect(siteIds).toEqual([expiredSite.id, site.id, clearSite.id]);
  });

  test('leaves out sites that the user cannot access', async () => {
    await contract.createSite({ orgId: site.orgId, name: 'Other site' });
    await contract.createSite({ name: 'Other organization' });

    expect(await listStatuses()).toMatchObject([{ siteId: site.id }]);
  });

  test('refuses a request without a token', async () => {
    await expect(contract.callRoute('getSiteOverview', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
