import { createRowMaps, MUTATION_TYPES, type MutationIntent } from '@lidmark/domain';
import { describeMutation } from '../../../src/components/sync/mutationText';
import { TestKitchen } from '../../support/domain';
import { createExamplePayloads } from '../../support/domain/mutationExamples';

const kitchen = new TestKitchen();
const payloads = createExamplePayloads(kitchen);

describe.each([
  ['with its rows', kitchen.rows],
  ['without its rows', createRowMaps()],
])('%s', (_description, rows) => {
  test.each(MUTATION_TYPES)('%s is described without an id or a missing value', (type) => {
    const intent = { type, payload: payloads[type] } as MutationIntent;

    const { title, detail } = describeMutation(intent, { rows, site: { temperatureUnit: 'C' } });

    expect(title).toMatch(/^[A-Z][a-z]+ \S/);
    expect(`${title} ${detail}`).not.toMatch(/undefined|null|NaN|false|\[object|[\da-f]{8}-/);
  });
});
