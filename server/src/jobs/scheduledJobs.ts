import { HOUR_MS, MINUTE_MS } from '@lidmark/domain';
import type { FastifyBaseLogger } from 'fastify';
import { sendCheckAlerts } from '../alerts/sendCheckAlerts';
import { runWithAdvisoryLock } from '../database/advisoryLock';
import type { ServerDependencies } from '../dependencies';
import { deleteExpiredData } from './deleteExpiredData';
import { sweepExpiredBatches } from './sweepExpiredBatches';

interface Job {
  name: string;
  intervalMs: number;
  /** Must be idempotent: every instance runs it, though never two at the same time. */
  run(dependencies: ServerDependencies, log: FastifyBaseLogger): Promise<void>;
}

const JOBS: Job[] = [
  { name: 'sweepExpiredBatches', intervalMs: 15 * MINUTE_MS, run: sweepExpiredBatches },
  { name: 'deleteExpiredData', intervalMs: 6 * HOUR_MS, run: deleteExpiredData },
  { name: 'sendCheckAlerts', intervalMs: 5 * MINUTE_MS, run: sendCheckAlerts },
];

/** Runs each job now and at its interval. The returned function stops them and awaits the last. */
export function startScheduledJobs(dependencies: ServerDependencies, log: FastifyBaseLogger) {
  // Jobs run one after another, so that they never take more than two connections of the pool.
  let lastRun = Promise.resolve();

  function enqueueJob({ name, run }: Job): void {
    lastRun = lastRun
      .then(() =>
        runWithAdvisoryLock(dependencies.database, name, 'skip', () => run(dependencies, log)),
      )
      .catch((error: unknown) => log.error({ err: error, job: name }, 'Job failed'));
  }

  JOBS.forEach(enqueueJob);
  const timers = JOBS.map((job) => setInterval(() => enqueueJob(job), job.intervalMs));
  return async function stopScheduledJobs(): Promise<void> {
    timers.forEach(clearInterval);
    await lastRun;
  };
}
