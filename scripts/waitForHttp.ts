import { setTimeout as sleep } from 'node:timers/promises';

export async function waitForHttp(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await sleep(200);
}
