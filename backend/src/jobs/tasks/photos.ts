import type { Task } from '../task';

export const photosTasks: Task[] = [];
