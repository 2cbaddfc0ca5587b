import pg from 'pg';
import type { Logger } from 'pino';

const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Values as the API has them: integers as numbers, days and instants as ISO text. */
export const apiTypes = new pg.TypeOverrides();
apiTypes.setTypeParser(INT8, Number);
apiTypes.setTypeParser(DATE, (text) => text);
apiTypes.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

const TIMEOUTS: pg.PoolConfig = {
  connectionTimeoutMillis: 10_000,
  statement_timeout: 60_000,
  // Frees a house's lock when the instance that holds it has lost its network.
  idle_in_transaction_session_timeout: 60_000,
  // Notices a database that has gone silent.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export function createPool(databaseUrl: string, log: Logger, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, ...TIMEOUTS, ...config });
  const report = (error: Error): void =>
    log.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', report);
  // The pool listens to idle clients only; an unheard error on a busy one would end the process.
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}
