import { randomBytes } from 'node:crypto';
import { parseSettings } from '../../src/config/settings';
import { startServer, type ServerOptions } from '../../src/server';
import { createClient } from './client';
import { createMovableClock, type MovableClock } from './clock';
import { createTestDatabase } from './database';
import { startInbox } from './inbox';
import { createPeople } from './people';

const jwtSecret = randomBytes(32).toString('hex');

interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings' | 'clock'>> {
  now?: string;
  /** For a second instance, pass the first one's clock and its DATABASE_URL. */
  clock?: MovableClock;
  settings?: Record<string, string>;
}

export async function startTestServer({
  now,
  clock = createMovableClock(now),
  settings = {},
  ...options
}: TestServerOptions = {}) {
  const ownDatabase = settings.DATABASE_URL ? undefined : await createTestDatabase();
  const inbox = await startInbox();
  const server = await startServer({
    providers: {},
    ...options,
    clock,
    settings: parseSettings({
      DATABASE_URL: ownDatabase?.url,
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      JWT_SECRET: jwtSecret,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Evenhouse <hello@evenhouse.test>',
      RATE_LIMIT_PER_MINUTE: '1000000',
      DATABASE_POOL_SIZE: '6',
      LOG_LEVEL: 'error',
      ...settings,
    }),
  });
  const { app } = server;
  const url = `http://127.0.0.1:${server.port}`;
  // The port is known only now.
  app.settings.PUBLIC_URL = settings.PUBLIC_URL ?? url;

  return {
    app,
    url,
    clock,
    inbox,
    /** Calls without a session. */
    ...createClient(url),
    ...createPeople(app, url),
    async close() {
      await server.close();
      await inbox.close();
      await ownDatabase?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['newUser']>>;
export type TestHouse = Awaited<ReturnType<TestServer['newHouse']>>;
