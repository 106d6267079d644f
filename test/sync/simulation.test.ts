import { MUTATION_TYPES } from '@lidmark/domain';
import { SimulatedServer } from './simulation/SimulatedServer';
import { runSimulation } from './simulation/Simulation';

let server: SimulatedServer;

beforeAll(async () => {
  server = await SimulatedServer.start();
});
afterAll(() => server.close());

test.each([1, 2, 3, 4, 5])(
  'three faulty phones converge with the server, seed %i',
  async (seed) => {
    const { mutationCount, scheduledCheckCount } = await runSimulation(server, seed);

    expect(mutationCount).toBeGreaterThan(MUTATION_TYPES.length);
    expect(scheduledCheckCount).toBeGreaterThan(0);
  },
);
