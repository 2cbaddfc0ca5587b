import pg from 'pg';
import { createDatabase } from '../../backend/src/config/database';
import { apiTypes } from '../../backend/src/config/pool';
import type { TestServer } from '../../backend/test/support/server';

const NESTED: Record<string, string> = {
  BEGIN: 'SAVEPOINT nested',
  COMMIT: 'SET CONSTRAINTS ALL IMMEDIATE; RELEASE nested',
  ROLLBACK: 'ROLLBACK TO nested',
};

/**
 * Puts a server's SQL on one connection, where `attempt` undoes whatever a request did. Then a
 * request that happens to delete the house does not turn all later ones into easy refusals.
 */
export async function rollingBack(server: TestServer) {
  const client = new pg.Client({
    connectionString: server.app.settings.DATABASE_URL,
    types: apiTypes,
  });
  await client.connect();
  let previous: Promise<unknown> = Promise.resolve();
  const inOrder = (sql: string | pg.QueryConfig) =>
    (previous = previous.catch(() => {}).then(() => client.query(sql)));
  const query = (sql: string | pg.QueryConfig, done: (error: unknown, result?: unknown) => void) =>
    typeof sql === 'string'
      ? inOrder(NESTED[sql] ?? sql)
      : inOrder(sql).then((result) => done(null, result), done);
  const pool = { query, connect: () => ({ query, release() {} }) };
  Object.assign(server.app.db, createDatabase(pool as unknown as pg.Pool));
  return {
    async attempt<Result>(request: () => Promise<Result>): Promise<Result> {
      await inOrder('BEGIN');
      return request().finally(() => inOrder('ROLLBACK'));
    },
    close: () => client.end(),
  };
}
