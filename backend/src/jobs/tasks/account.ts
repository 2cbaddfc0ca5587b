import { deleteExpiredChallenges } from '../../models/challenges';
import { deleteExpiredAttempts } from '../../models/socialAttempts';
import type { Task } from '../task';

export const accountTasks: Task[] = [
  {
    name: 'forget_unfinished_sign_ins',
    cron: '23 * * * *',
    async run({ db, clock }): Promise<void> {
      await deleteExpiredChallenges(db, clock.now());
      await deleteExpiredAttempts(db, clock.now());
    },
  },
];
