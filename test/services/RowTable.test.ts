import fc from 'fast-check';
import { RowTable } from '../../src/services/sync/RowTable';

function createTable(...ids) {
  return RowTable.copyTable(new Map(ids.map((id) => [id, { id }])));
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
      const versions = [{ table: createTable(), expected: new Map() }];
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
