import { randomBytes } from 'node:crypto';
import { houseSchema } from '@evenhouse/core/contracts/house';
import bcrypt from 'bcrypt';
import { parseSettings } from '../../src/config/settings';
import { startServer, type ServerOptions } from '../../src/server';
import { openSession } from '../../src/services/sessions';
import { createClient } from './client';
import { createMovableClock, type MovableClock } from './clock';
import { createTestDatabase } from './database';
import { startInbox } from './inbox';

const PASSWORD = 'a long test password';
const passwordHash = bcrypt.hashSync(PASSWORD, 4);
const jwtSecret = randomBytes(32).toString('hex');

interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings' | 'clock'>> {
  now?: string;
  /** For a second instance, pass the first one's clock and its DATABASE_URL. */
  clock?: MovableClock;
  settings?: Record<string, string>;
}

export async function startTestServer({ now, clock = createMovableClock(now), settings = {}, ...options }: TestServerOptions = {}) {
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
      LOG_LEVEL: 'error',
      ...settings,
    }),
  });
  const { app } = server;
  const url = `http://127.0.0.1:${server.port}`;

  async function newUser(name = 'Ana') {
    const email = `${randomBytes(6).toString('hex')}@example.test`;
    const { id } = await app.db.one<{ id: string }>(
      'INSERT INTO users (display_name, email, password_hash, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
      [name, email, passwordHash, clock.now()],
    );
    const token = await openSession(app, id);
    return { id, name, email, password: PASSWORD, token, ...createClient(url, token) };
  }

  /** The first name creates the house and the rest join. Their calls fill in its id. */
  async function newHouse(names = ['Ana', 'Ben', 'Cleo'], details: Record<string, string> = {}) {
    const members = [];
    let house;
    for (const name of names) {
      const user = await newUser(name);
      const { body }: { body: unknown } = house
        ? await user.send({ method: 'post', path: '/houses/join' }, { body: { code: house.inviteCode } })
        : await user.send({ method: 'post', path: '/houses' }, { body: { name: 'Flat 3', currency: 'EUR', timeZone: 'Europe/Berlin', ...details } });
      house = houseSchema.parse(body);
      members.push({ ...user, ...createClient(url, user.token, { houseId: house.id }) });
    }
    if (!house) throw new Error('A house needs a member');
    return { ...house, members };
  }

  return {
    app,
    url,
    clock,
    inbox,
    /** Calls without a session. */
    ...createClient(url),
    newUser,
    newHouse,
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
