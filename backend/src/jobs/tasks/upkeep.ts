import type { Task } from '../task';

export const upkeepTasks: Task[] = [];
