import {
  buildRejectionIntent,
  createUseByDateSchema,
  deliveryNoteSchema,
  listSuppliers,
  suggestSuppliers,
} from '@lidmark/domain';
import { createTestBatch, createTestItem, TestKitchen } from '../../support/domain';

test.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  [null, false],
])('on 11 January, use-by date %s is valid: %s', (date, isValid) => {
  expect(createUseByDateSchema('2027-01-11').safeParse(date).success).toBe(isValid);
});

test('a rejection with the longest texts keeps the supplier and batch code in its note', () => {
  const kitchen = new TestKitchen();
  const item = kitchen.addItem({ name: 'I'.repeat(60) });
  const [supplierName, supplierCode] = ['S'.repeat(60), 'C'.repeat(60)];
  const note = 'N'.repeat(deliveryNoteSchema.maxLength ?? 0);

  kitchen.applyIntent(
    buildRejectionIntent({ item, supplierName, supplierCode }, { temperatureC: 9, note }),
  );

  expect([...kitchen.rows.records.values()]).toMatchObject([
    {
      target: item.name,
      note: `${note}\nSupplier: ${supplierName}\nSupplier batch code: ${supplierCode}`,
    },
  ]);
});

test('listSuppliers puts the suppliers of the item first and merges spellings', () => {
  const [cream, lemons] = [createTestItem(), createTestItem()];
  const deliveries = [
    createTestBatch(lemons, { supplierName: 'Greenacre' }),
    createTestBatch(lemons, { supplierName: 'GREENACRE' }),
    createTestBatch(lemons, { supplierName: null }),
    createTestBatch(cream, { supplierName: 'Meadow Farm' }),
  ];

  expect(listSuppliers(deliveries, cream.id)).toEqual(['Meadow Farm', 'Greenacre']);
});

test('suggestSuppliers narrows to the typed text', () => {
  expect(suggestSuppliers(['Meadow Farm', 'Greenacre'], 'farm')).toEqual(['Meadow Farm']);
});
