import pg from 'pg';
import { administer, databaseUrl } from '../backend/test/support/database';

/** Creates the development database if it is missing, and answers with its address. */
export async function prepareDevDatabase({ reset }: { reset: boolean }): Promise<string> {
  const url = process.env.DATABASE_URL || databaseUrl('evenhouse_dev');
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (reset) await administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
  const { rowCount } = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await administer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  return databaseUrl(name);
}
