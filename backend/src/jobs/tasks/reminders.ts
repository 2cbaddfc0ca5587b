import type { Task } from '../task';

export const remindersTasks: Task[] = [];
