import { parseCronItems, run } from 'graphile-worker';
import type { App } from '../app';
import { createPool } from '../config/pool';
import { jobLogger } from './jobLogger';
import { allTasks } from './tasks/index';

/** Answers with the function that stops the workers. */
export async function startJobs(app: App): Promise<() => Promise<void>> {
  const pool = createPool(app.settings.DATABASE_URL, app.log, { max: 3 });
  const runner = await run({
    pgPool: pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: jobLogger(app.log),
    taskList: Object.fromEntries(
      allTasks.map((task) => [task.name, async (payload: unknown): Promise<void> => void (await task.run(app, payload))]),
    ),
    parsedCronItems: parseCronItems(
      allTasks.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron, options: { maxAttempts: 1 } }] : [])),
    ),
  });
  return async () => {
    await runner.stop();
    await pool.end();
  };
}
