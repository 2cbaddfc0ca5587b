import { randomBytes } from 'node:crypto';
import { houseSchema } from '@evenhouse/core/contracts/house';
import bcrypt from 'bcrypt';
import type { App } from '../../src/app';
import { HOUSE_COLUMNS } from '../../src/models/houseLock';
import { openSession } from '../../src/services/sessions';
import { createClient } from './client';

const PASSWORD = 'a long test password';
const passwordHash = bcrypt.hashSync(PASSWORD, 4);

/** Makes signed-in users, without the mailed code, and houses for the server at `url`. */
export function createPeople(app: Pick<App, 'db' | 'clock' | 'secretKey'>, url: string) {
  async function newUser(name = 'Ana') {
    const email = `${randomBytes(6).toString('hex')}@example.test`;
    const { id } = await app.db.one<{ id: string }>(
      'INSERT INTO users (display_name, email, password_hash, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
      [name, email, passwordHash, app.clock.now()],
    );
    const token = await openSession(app, id);
    return { id, name, email, password: PASSWORD, token, ...createClient(url, token) };
  }

  /** The first name creates the house and the rest join. Their calls fill in its id. */
  async function newHouse(names = ['Ana', 'Ben', 'Cleo'], details: Record<string, string> = {}) {
    const users = [];
    for (const name of names) users.push(await newUser(name));
    const now = app.clock.now();
    const { name = 'Flat 3', currency = 'EUR', timeZone = 'Europe/Berlin', address } = details;
    const house = houseSchema.parse(
      await app.db.one(
        `INSERT INTO houses AS h (name, currency, time_zone, address, invite_code, invite_code_expires_at, created_by, created_at)
       VALUES ($1, $2, $3, $4, $5, $7::timestamptz + '7 days', $6, $7) RETURNING ${HOUSE_COLUMNS}`,
        [name, currency, timeZone, address, randomBytes(3).toString('hex'), users[0]?.id, now],
      ),
    );
    for (const user of users)
      await app.db.run(
        'INSERT INTO memberships (house_id, user_id, role, joined_at) VALUES ($1, $2, $3, $4)',
        [house.id, user.id, user === users[0] ? 'admin' : 'member', now],
      );
    const members = users.map((user) => ({
      ...user,
      ...createClient(url, user.token, { houseId: house.id }),
    }));
    return { ...house, members };
  }

  return { newUser, newHouse };
}
