import type { Sample } from './sample';

export async function addContent(_sample: Sample): Promise<void> {}
