import type { Db } from '../config/database';

export async function deleteExpiredRows(db: Db, now: Date): Promise<void> {
  await db.run('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await db.run('DELETE FROM rate_limits WHERE resets_at <= $1', [now]);
}

/** A killed instance's jobs would stay locked for four hours. No task of ours runs ten minutes. */
export async function freeAbandonedJobs(db: Db): Promise<void> {
  // The queue stamps its locks with the database's time, not the app's clock.
  await db.run(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT DISTINCT locked_by FROM graphile_worker.jobs
       WHERE locked_at < now() - interval '10 minutes'))`,
  );
}
