import type { Sample } from './sample';

export async function addExpenses(_sample: Sample): Promise<void> {}
