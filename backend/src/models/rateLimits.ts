import type { Db } from '../config/database';

export async function countHit(db: Db, key: string, now: Date, resetsAt: Date): Promise<number> {
  const { hits } = await db.one<{ hits: number }>(
    `INSERT INTO rate_limits AS r (key, hits, resets_at) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       hits = CASE WHEN r.resets_at <= $2 THEN 1 ELSE r.hits + 1 END,
       resets_at = CASE WHEN r.resets_at <= $2 THEN $3 ELSE r.resets_at END
     RETURNING hits`,
    [key, now, resetsAt],
  );
  return hits;
}

export async function deleteHits(db: Db, keyPrefix: string): Promise<void> {
  await db.run('DELETE FROM rate_limits WHERE starts_with(key, $1)', [keyPrefix]);
}

export async function uncountHit(db: Db, key: string): Promise<void> {
  await db.run('UPDATE rate_limits SET hits = hits - 1 WHERE key = $1 AND hits > 0', [key]);
}
