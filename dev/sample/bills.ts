import type { Sample } from './sample';

export async function addBills(_sample: Sample): Promise<void> {}
