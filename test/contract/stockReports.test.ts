import { DAY_MS, HOUR_MS, type Batch, type CatalogItem } from '@lidmark/domain';
import {
  buildDiscardIntent,
  buildPrintIntent,
  buildSuccessorIntent,
  buildUseIntent,
  createTestBatch,
  createTestItem,
} from '../support/domain';
import { createCompletedList } from '../support/reports/reportRows';
import { describeContract } from './support/describeContract';
import { ReportFixture } from './support/ReportFixture';

describeContract('stock reports', (contract) => {
  let fixture: ReportFixture;

  beforeEach(async () => {
    fixture = await ReportFixture.createFixture(contract, { from: '2026-12-01', to: '2027-01-31' });
  });

  async function seedBatch(fields: Partial<Batch> = {}, itemFields: Partial<CatalogItem> = {}) {
    const item = createTestItem({ siteId: fixture.site.id, ...itemFields });
    const preparedAt = contract.now - HOUR_MS;
    const batch = createTestBatch(item, { createdBy: fixture.manager.id, preparedAt, ...fields });
    await fixture.seedRows({ items: [item], batches: [batch] });
    return batch;
  }

  describe('waste', () => {
    test('lists a partial discard, then only what the full discard took', async () => {
      const { id } = await seedBatch({ quantity: 4 });
      await fixture.manager.pushMutations(
        buildDiscardIntent(id, 'dropped', 1),
        buildUseIntent(id, 0.5),
        buildDiscardIntent(id, 'spoiled'),
      );

      expect(await fixture.readCsvRows('waste')).toMatchObject([
        { Quantity: '1', Unit: 'L', Reason: 'Dropped', Status: 'Partly discarded' },
        { Quantity: '2.5', Unit: 'L', Reason: 'Spoiled', Status: 'Discarded' },
      ]);
    });

    test.each(['misprint', 'alreadyUsed'] as const)('leaves out reason %s', async (reason) => {
      const { id } = await seedBatch();
      const results = await fixture.manager.pushMutations(buildDiscardIntent(id, reason));

      expect(results).toMatchObject([{ outcome: 'applied' }]);
      expect(await fixture.readCsvRows('waste')).toEqual([]);
    });

    test('leaves out a discard that an earlier use superseded', async () => {
      const { id } = await seedBatch();
      await fixture.manager.pushMutations(buildDiscardIntent(id), {
        ...buildUseIntent(id),
        occurredAt: contract.now - 1000,
      });

      expect(await fixture.readCsvRows('waste')).toEqual([]);
    });

    test('counts a discard once when it beat a reprint', async () => {
      const batch = await seedBatch();
      await fixture.manager.pushMutations(buildSuccessorIntent(batch, 'reprinted', contract.now), {
        ...buildDiscardIntent(batch.id),
        occurredAt: contract.now - 1000,
      });

      expect(await fixture.readCsvRows('waste')).toMatchObject([{ Quantity: '4' }]);
    });

    test('marks expired stock that nobody closed, and leaves out stock that is in date', async () => {
      await seedBatch({ preparedAt: contract.now - 4 * DAY_MS, remaining: 1.5 });
      await seedBatch();

      expect(await fixture.readCsvRows('waste')).toMatchObject([
        { Date: '2027-01-10', Quantity: '1.5', Status: 'Expired, not closed', 'Discarded by': '' },
      ]);
    });

    test('adds grams to kilograms exactly, and never to litres', async () => {
      const batches = [
        await seedBatch({ quantity: 0.7 }, { unit: 'kg' }),
        await seedBatch({ quantity: 100 }, { unit: 'g' }),
        await seedBatch({ quantity: 2 }, { unit: 'l' }),
      ];
      await fixture.manager.pushMutations(...batches.map(({ id }) => buildDiscardIntent(id)));

      expect(await fixture.readFigures('waste')).toMatchObject({
        'By weight': '0.8 kg',
        'By volume': '2 L',
      });
    });
  });

  describe('labels', () => {
    test('distinguishes a first print, an extra copy and a reprint', async () => {
      const batch = await seedBatch();
      const reprint = buildSuccessorIntent(batch, 'reprinted', contract.now);
      await fixture.manager.pushMutations(
        buildPrintIntent(batch, { copies: 2 }),
        buildPrintIntent(batch),
        reprint,
        buildPrintIntent(batch, { batchId: reprint.payload.batchId }),
      );

      expect(await fixture.readCsvRows('labels')).toMatchObject([
        { Kind: 'New', Labels: '2', 'Times reprinted': '0' },
        { Kind: 'Extra copy', Labels: '1' },
        { Kind: 'Reprint', 'Times reprinted': '1', 'First prepared': '2027-01-11 08:30' },
      ]);
    });

    test('counts an overridden custom item once for all of its prints', async () => {
      const batch = await seedBatch({ isExpiryOverridden: true }, { custom: true });
      await fixture.manager.pushMutations(buildPrintIntent(batch), buildPrintIntent(batch));

      expect(await fixture.readFigures('labels')).toEqual({
        'Labels printed': '2',
        Reprints: '0',
        'Use-by override': '1',
        'Custom item': '1',
      });
    });

    test('leaves out the label of a reprint that lost a conflict', async () => {
      const batch = await seedBatch();
      const reprint = buildSuccessorIntent(batch, 'reprinted', contract.now);
      await fixture.manager.pushMutations(
        reprint,
        buildPrintIntent(batch, { batchId: reprint.payload.batchId }),
        { ...buildUseIntent(batch.id), occurredAt: contract.now - 1000 },
      );

      expect(await fixture.readCsvRows('labels')).toEqual([]);
    });
  });

  describe('purchases', () => {
    test('lists only ticked lines, with the quantity that was bought', async () => {
      const lines = [{ purchasedQty: 3, price: 4.5 }, { checked: false }];
      await fixture.seedRows({
        shoppingLists: [createCompletedList(fixture.owner, '2027-01-05T10:00Z', lines)],
      });

      expect(await fixture.readCsvRows('purchases')).toMatchObject([
        { Item: 'Lemons', 'Quantity bought': '3', 'Price (GBP)': '4.5', 'Bought by': 'Mia Kaur' },
      ]);
    });

    test('totals spend by month exactly', async () => {
      await fixture.seedRows({
        shoppingLists: [
          createCompletedList(fixture.owner, '2026-12-31T23:30Z', [{ price: 0.1 }, { price: 0.2 }]),
          createCompletedList(fixture.owner, '2027-01-01T00:30Z', [{ price: 12 }, {}]),
        ],
      });

      expect((await fixture.readPreview('purchases')).chart.bars).toMatchObject([
        { label: 'Dec 2026', values: [0.3], valueText: '£0.30' },
        { label: 'Jan 2027', values: [12], valueText: '£12.00' },
      ]);
    });
  });
});
