import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { App } from '../app';
import { createPool } from '../config/pool';
import { jobLogger } from './jobLogger';
import { allTasks } from './tasks/index';

const WORKERS = 3;
const RESTART_DELAY_MS = 1000;
// The next run is the retry, and a backlog of mail must not hold up the reminder sweep.
const CRON_OPTIONS = { maxAttempts: 1, priority: -1 };

function startRunner(app: App, pgPool: pg.Pool): Promise<Runner> {
  return run({
    pgPool,
    concurrency: WORKERS,
    noHandleSignals: true,
    logger: jobLogger(app.log),
    // Unbatched, losing the database while a job's outcome is stored ends the whole process.
    // Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      allTasks.map((task) => [
        task.name,
        async (payload: unknown): Promise<void> => void (await task.run(app, payload)),
      ]),
    ),
    parsedCronItems: parseCronItems(
      allTasks.flatMap(({ name, cron }) =>
        cron ? [{ task: name, match: cron, options: CRON_OPTIONS }] : [],
      ),
    ),
  });
}

/** Keeps the workers going, through lost connections too. Answers with the function that stops them. */
export async function startJobs(app: App): Promise<() => Promise<void>> {
  const pool = createPool(app.settings.DATABASE_URL, app.log, { max: WORKERS });
  const shutdown = new AbortController();
  const shutdownBegun = once(shutdown.signal, 'abort');

  async function supervise(starting: Promise<Runner>): Promise<void> {
    for (;;) {
      try {
        const runner = await starting;
        await Promise.race([runner.promise, shutdownBegun]);
        if (shutdown.signal.aborted) return await runner.stop();
      } catch (error) {
        app.log.warn({ reason: String(error) }, 'the job runner stopped');
      }
      await sleep(RESTART_DELAY_MS);
      if (shutdown.signal.aborted) return;
      starting = startRunner(app, pool);
    }
  }

  const first = startRunner(app, pool);
  await first;
  const supervised = supervise(first);
  return async () => {
    shutdown.abort();
    await supervised;
    await pool.end();
  };
}
