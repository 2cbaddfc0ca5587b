import type { Task } from '../task';

export const notificationsTasks: Task[] = [];
