import { createHmac } from 'node:crypto';
import type { App } from '../app';
import { AppError } from '../appError';
import { countHit, deleteHits, uncountHit } from '../models/rateLimits';

/** A limit that every instance shares, for sign-in, codes and invites. */
export interface Allowance {
  name: string;
  limit: number;
  windowSeconds: number;
}

// Hashed, so that the table holds no e-mail or IP address.
function keyOf(app: App, { name }: Allowance, subjects: string[]): string {
  const digests = subjects.map((subject) =>
    createHmac('sha256', app.secretKey).update(subject).digest('base64url'),
  );
  return [name, ...digests].join(':');
}

/** Counts one attempt and refuses past the limit. Call it outside any transaction. */
export async function spendAllowance(
  app: App,
  allowance: Allowance,
  ...subjects: string[]
): Promise<void> {
  const now = app.clock.now();
  const resetsAt = new Date(now.getTime() + allowance.windowSeconds * 1000);
  const hits = await countHit(app.db, keyOf(app, allowance, subjects), now, resetsAt);
  if (hits > allowance.limit) throw new AppError(429, 'rate_limited');
}

/** Forgets every count whose subjects begin with these. */
export async function resetAllowance(
  app: App,
  allowance: Allowance,
  ...subjects: string[]
): Promise<void> {
  await deleteHits(app.db, keyOf(app, allowance, subjects));
}

/** Gives back an attempt that turned out to be right, for a limit on wrong guesses. */
export async function refundAllowance(
  app: App,
  allowance: Allowance,
  ...subjects: string[]
): Promise<void> {
  await uncountHit(app.db, keyOf(app, allowance, subjects));
}
