import type { App } from '../app';
import type { Db } from '../config/database';

export interface Task {
  name: string;
  /** A cron pattern, for a task that runs by the clock. */
  cron?: string;
  /** Throws to be retried. */
  run(app: App, payload: unknown): Promise<unknown>;
}

const MAX_ATTEMPTS = 10;

/** Queues one job per payload. Given a transaction, they exist only if it commits. */
export async function queueJobs(db: Db, taskName: string, payloads: object[]): Promise<void> {
  if (payloads.length === 0) return;
  await db.run(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT ROW($1, payload, NULL, NULL, $3, NULL, NULL, NULL)::graphile_worker.job_spec
       FROM json_array_elements($2::json) AS payload))`,
    [taskName, JSON.stringify(payloads), MAX_ATTEMPTS],
  );
}
