import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// The socket lets PostgreSQL trust the computer's user without a password.
const socketDir = ['/var/run/postgresql', '/tmp'].find((dir) => existsSync(`${dir}/.s.PGSQL.5432`));
const localUrl = `postgres://${socketDir ? encodeURIComponent(socketDir) : '127.0.0.1'}:5432/postgres`;

export function databaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL ?? localUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name;
  return url.href;
}

export async function administer(sql: string, values: unknown[] = []) {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to a server ` +
        'where you may create databases, as in postgres://user:password@127.0.0.1:5432/evenhouse_dev',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase() {
  const name = `evenhouse_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    name,
    url: databaseUrl(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
