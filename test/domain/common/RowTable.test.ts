import { serialize } from 'node:v8';
import { RowTable } from '@lidmark/domain';
import fc from 'fast-check';
import { createRowTable, generateTableVersions } from '../../support/domain/tableVersions';

function createTable(...ids: string[]) {
  return createRowTable(ids.map((id) => ({ id })));
}

function createIds(count: number): string[] {
  return Array.from({ length: count }, (_value, index) => String(index));
}

test('leaves the source unchanged when a copy gains a row', () => {
  const source = createTable('a');

  RowTable.copyTable(source).putRow({ id: 'b' });

  expect([...source.keys()]).toEqual(['a']);
});

test('skips the slot of a row that only a sibling copy has', () => {
  const source = createTable('a');
  RowTable.copyTable(source).putRow({ id: 'b' });
  const sibling = RowTable.copyTable(source);

  sibling.putRow({ id: 'c' });

  expect([...sibling.values()]).toEqual([{ id: 'a' }, { id: 'c' }]);
});

test('holds the same rows as a Map after any sequence of copies, puts and deletes', () => {
  const ids = ['a', 'b', 'c', 'd', 'e'];
  const operation = fc.record({
    type: fc.constantFrom('copy', 'put', 'delete'),
    versionIndex: fc.nat(),
    id: fc.constantFrom(...ids),
  });

  fc.assert(
    fc.property(fc.array(operation, { minLength: 20, maxLength: 60 }), (operations) => {
      const versions = [{ table: createTable('a', 'b'), expected: new Map(createTable('a', 'b')) }];
      operations.forEach(({ type, versionIndex, id }, step) => {
        const { table, expected } = versions[versionIndex % versions.length];
        if (type === 'copy') {
          versions.push({ table: RowTable.copyTable(table), expected: new Map(expected) });
        } else if (type === 'put') {
          table.putRow({ id, step });
          expected.set(id, { id, step });
        } else {
          table.deleteRow(id);
          expected.delete(id);
        }
      });

      for (const { table, expected } of versions) {
        expect([new Map(table), table.size, ids.map((id) => table.get(id))]).toEqual([
          expected,
          expected.size,
          ids.map((id) => expected.get(id)),
        ]);
      }
    }),
    { seed: 1 },
  );
});

test('skips whole pages of rows that only a sibling copy has', () => {
  const source = createTable('a');
  const [copy, sibling] = [RowTable.copyTable(source), RowTable.copyTable(source)];
  for (const id of createIds(1000)) copy.putRow({ id });

  sibling.putRow({ id: 'b' });

  expect([...sibling.keys()]).toEqual(['a', 'b']);
});

test('does not grow with the number of rows that it has ever held', () => {
  let table = createTable('kept');

  for (const id of createIds(1000)) {
    table = RowTable.copyTable(table);
    table.putRow({ id });
    table.deleteRow(id);
  }

  expect(serialize(table).length).toBeLessThan(2 * serialize(createTable('kept')).length);
});

describe('diffTables', () => {
  test('lists exactly the row objects that only one of two versions has', () => {
    const rows = createIds(600).flatMap((id) => [{ id }, { id, isEdited: true }]);
    const property = fc.property(generateTableVersions(rows), (tables) => {
      const [previous, next] = [tables[3], tables[11]];

      const { removedRows, addedRows } = RowTable.diffTables(previous, next);

      expect([[...removedRows], addedRows]).toEqual([
        [...previous.values()].filter((row) => next.get(row.id) !== row),
        [...next.values()].filter((row) => previous.get(row.id) !== row),
      ]);
    });

    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('returns null for tables that are not copies of each other', () => {
    expect(RowTable.diffTables(createTable('a'), createTable('a'))).toBeNull();
  });
});
