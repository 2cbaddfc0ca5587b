import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../config/pool';

/** The adapter holds one client to LISTEN on and never releases it if it dies, so this pool does. */
export function createAdapterPool(databaseUrl: string, log: Logger): pg.Pool {
  const pool = createPool(databaseUrl, log, { max: 5 });
  const held = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (held.has(client)) client.release(true);
    }),
  );
  return pool;
}
