import type { Sample } from './sample';

export async function addPremium(_sample: Sample): Promise<void> {}
