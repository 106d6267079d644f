import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SimulatedServer } from './SimulatedServer';
import { runSimulation } from './Simulation';

const optionsSchema = z.object({
  seeds: z.coerce.number().int().positive().default(100),
  'first-seed': z.coerce.number().int().positive().default(1),
});

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: { seeds: { type: 'string' }, 'first-seed': { type: 'string' } },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  const { seeds: seedCount, 'first-seed': firstSeed } = options.data;

  const server = await SimulatedServer.start();
  const startedAt = performance.now();
  const totals: Record<string, number> = {};
  const failedSeeds: number[] = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      for (const [name, count] of Object.entries(await runSimulation(server, seed))) {
        totals[name] = (totals[name] ?? 0) + count;
      }
    } catch (error) {
      failedSeeds.push(seed);
      console.error(`Seed ${seed} failed: ${String(error)}`);
    }
  }
  const secondsPerSeed = (performance.now() - startedAt) / 1000 / seedCount;
  await server.close();

  const passedCount = seedCount - failedSeeds.length;
  console.log(`${passedCount} of ${seedCount} seeds passed, ${secondsPerSeed.toFixed(2)} s each`);
  console.log(totals);
  if (failedSeeds.length > 0) throw new Error(`Failed seeds: ${failedSeeds.join(', ')}`);
}

runSeeds().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
