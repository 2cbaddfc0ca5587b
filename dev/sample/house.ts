import type { Sample } from './sample';

export async function addHouse(_sample: Sample): Promise<void> {}
