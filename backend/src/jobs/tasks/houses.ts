import type { Task } from '../task';

export const housesTasks: Task[] = [];
