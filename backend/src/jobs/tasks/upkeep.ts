import type { Task } from '../task';

export const upkeepTasks: Task[] = [
  {
    // A killed instance's jobs would stay locked for four hours. No task of ours runs ten minutes.
    name: 'free_abandoned_jobs',
    cron: '*/5 * * * *',
    run: ({ db }) =>
      db.run(
        `SELECT graphile_worker.force_unlock_workers(ARRAY(
           SELECT DISTINCT locked_by FROM graphile_worker.jobs
           WHERE locked_at < now() - interval '10 minutes'))`,
      ),
  },
];
