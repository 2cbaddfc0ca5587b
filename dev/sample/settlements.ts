import type { Sample } from './sample';

export async function addSettlements(_sample: Sample): Promise<void> {}
