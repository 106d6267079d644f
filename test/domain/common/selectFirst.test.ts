import { selectFirst } from '@lidmark/domain';
import fc from 'fast-check';

function compareRanks(left: { rank: number }, right: { rank: number }): number {
  return left.rank - right.rank;
}

test('equals the start of a stable sort', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5), { maxLength: 30 }), fc.nat(8), (ranks, limit) => {
      const values = ranks.map((rank, index) => ({ rank, index }));

      const selected = selectFirst(values, limit, compareRanks);

      expect(selected).toEqual([...values].sort(compareRanks).slice(0, limit));
    }),
    { seed: 1 },
  );
});
