import type { Sample } from './sample';

export async function addChores(_sample: Sample): Promise<void> {}
