import { createSecretKey, randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { systemClock } from '../../backend/src/config/clock';
import { createDatabase } from '../../backend/src/config/database';
import { apiTypes, createPool } from '../../backend/src/config/pool';
import { openSession } from '../../backend/src/services/sessions';
import { createTestDatabase } from '../../backend/test/support/database';
import { startInbox } from '../../backend/test/support/inbox';
import { createPeople } from '../../backend/test/support/people';
import { startServerProcess, type ServerProcess } from './serverProcess';

/** The built server (see `buildServer`) as a process of its own, on a throw-away database. */
export async function startDeployment(settings: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const inbox = await startInbox();
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'hello@evenhouse.test',
    RATE_LIMIT_PER_MINUTE: '100000000',
    LOG_LEVEL: 'info',
    ...settings,
  };
  const processes: ServerProcess[] = [];
  /** Starts one more process on the same database. */
  async function startInstance(overrides: Record<string, string> = {}, args?: string[]) {
    const instance = await startServerProcess({ ...env, ...overrides }, args);
    processes.push(instance);
    return instance;
  }

  const server = await startInstance();
  const pool = createPool(database.url, pino({ level: 'silent' }), {
    max: 2,
    types: apiTypes,
    application_name: 'observer',
  });
  const db = createDatabase(pool);
  const app = { db, clock: systemClock, secretKey: createSecretKey(env.JWT_SECRET, 'utf8') };
  return {
    server,
    db,
    databaseUrl: database.url,
    inbox,
    startInstance,
    ...createPeople(app, server.url),
    tokenFor: (userId: string) => openSession(app, userId),
    async close() {
      await Promise.all(processes.map((instance) => instance.stop()));
      await Promise.all([pool.end(), inbox.close()]);
      await database.drop();
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
