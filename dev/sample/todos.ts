import type { Sample } from './sample';

export async function addTodos(_sample: Sample): Promise<void> {}
