import type { Sample } from './sample';

export async function addAccount(_sample: Sample): Promise<void> {}
