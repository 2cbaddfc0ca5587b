import type { Task } from '../task';
import { accountTasks } from './account';
import { housesTasks } from './houses';
import { notificationsTasks } from './notifications';
import { photosTasks } from './photos';
import { remindersTasks } from './reminders';
import { upkeepTasks } from './upkeep';

export const allTasks: Task[] = [
  ...accountTasks,
  ...photosTasks,
  ...housesTasks,
  ...notificationsTasks,
  ...remindersTasks,
  ...upkeepTasks,
];
