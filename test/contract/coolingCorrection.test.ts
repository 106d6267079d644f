import { generateId, getCoolingRecordId, MINUTE_MS } from '@lidmark/domain';
import { createTestBatch, createTestItem } from '../support/domain';
import { describeContract, type ContractUser } from './support/describeContract';

describeContract('a correction of a cooling record', (contract) => {
  let cook: ContractUser;
  let batchId: string;
  let logId: string;

  beforeEach(async () => {
    const site = await contract.createSite();
    cook = await contract.createUser(site);
    const item = createTestItem({ siteId: site.id });
    const batch = createTestBatch(item, { createdBy: cook.id });
    await contract.backend.seedRows(site.orgId, { items: [item], batches: [batch] });
    batchId = batch.id;
    logId = generateId();
  });

  function pushFinishedLog(valueC: number) {
    return cook.pushMutations(
      { type: 'cooling.start', payload: { logId, batchId, name: 'Rice', valueC: 75 } },
      { type: 'cooling.addReading', payload: { logId, valueC, note: 'Checked', isFinal: true } },
    );
  }

  function pushCorrection(value: number, { delayMinutes = 1, coolingLogId = logId } = {}) {
    return cook.pushMutations({
      type: 'record.correct',
      occurredAt: contract.now + delayMinutes * MINUTE_MS,
      payload: {
        recordId: generateId(),
        correctsId: getCoolingRecordId(logId),
        coolingLogId,
        correctionReason: 'Typing error',
        value,
        result: 'pass',
        note: 'Checked',
        photoId: null,
      },
    });
  }

  async function isCoolingFailed(): Promise<boolean> {
    return (await cook.callRoute('getBatch', { params: { batchId } })).isCoolingFailed;
  }

  test.each([
    [50, 5, false],
    [5, 50, true],
  ])('from %d to %d °C sets isCoolingFailed to %s', async (valueC, correctedValueC, expected) => {
    await pushFinishedLog(valueC);

    await pushCorrection(correctedValueC);

    expect(await isCoolingFailed()).toBe(expected);
  });

  test('does not replace the result of a newer correction that arrived first', async () => {
    await pushFinishedLog(4);
    await pushCorrection(40, { delayMinutes: 2 });

    await pushCorrection(5, { delayMinutes: 1 });

    expect(await isCoolingFailed()).toBe(true);
  });

  test('is rejected when coolingLogId names another log', async () => {
    const otherLogId = generateId();
    await pushFinishedLog(50);
    await cook.pushMutations({
      type: 'cooling.start',
      payload: { logId: otherLogId, batchId: null, name: 'Soup', valueC: 75 },
    });

    const results = await pushCorrection(5, { coolingLogId: otherLogId });

    expect(results).toMatchObject([{ code: 'invalid_request' }]);
  });
});
