import { deleteExpiredRows, freeAbandonedJobs } from '../../models/upkeep';
import type { Task } from '../task';

export const upkeepTasks: Task[] = [
  {
    name: 'prune_sessions',
    cron: '17 * * * *',
    run: ({ db, clock }) => deleteExpiredRows(db, clock.now()),
  },
  { name: 'free_abandoned_jobs', cron: '*/5 * * * *', run: ({ db }) => freeAbandonedJobs(db) },
];
