import { randomBytes } from 'node:crypto';
import { houseSchema } from '@evenhouse/core/contracts/house';
import bcrypt from 'bcrypt';
import type { App } from '../../src/app';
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
    const members = [];
    let house;
    for (const name of names) {
      const user = await newUser(name);
      const { body }: { body: unknown } = house
        ? await user.send(
            { method: 'post', path: '/houses/join' },
            { body: { code: house.inviteCode } },
          )
        : await user.send(
            { method: 'post', path: '/houses' },
            { body: { name: 'Flat 3', currency: 'EUR', timeZone: 'Europe/Berlin', ...details } },
          );
      house = houseSchema.parse(body);
      members.push({ ...user, ...createClient(url, user.token, { houseId: house.id }) });
    }
    if (!house) throw new Error('A house needs a member');
    return { ...house, members };
  }

  return { newUser, newHouse };
}
