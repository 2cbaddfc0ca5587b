import { shiftDay } from '@evenhouse/core/dates/days';
import { todayIn } from '@evenhouse/core/dates/today';
import { instantAt } from '@evenhouse/core/dates/wallClock';
import bcrypt from 'bcrypt';
import type { TestHouse, TestServer, TestUser } from '../../backend/test/support/server';
import { HOUSEMATES, NEWCOMER, SAMPLE_PASSWORD } from './logins';

const TIME_ZONE = 'Europe/Berlin';
const MOVED_IN_DAYS_AGO = 200;

/** A five-person flat. Each area adds its history through the API, as the housemates would. */
export interface Sample {
  app: TestServer['app'];
  house: TestHouse;
  today: string;
  people: Record<keyof typeof HOUSEMATES, TestUser>;
  newcomer: TestUser;
  /** Moves the server's clock to that day and local time, never past now. Answers with the day. */
  rewind(daysAgo: number, time?: string): string;
}

export async function moveIn(server: TestServer): Promise<Sample> {
  const { app, clock } = server;
  const now = clock.now();
  const today = todayIn(TIME_ZONE, now);
  const rewind = (daysAgo: number, time = '12:00'): string => {
    const [hours = 0, minutes = 0] = time.split(':').map(Number);
    const day = shiftDay(today, -daysAgo);
    const moment = instantAt(TIME_ZONE, day, hours).getTime() + minutes * 60_000;
    clock.set(new Date(Math.min(moment, now.getTime())));
    return day;
  };

  const newcomer = await server.newUser(NEWCOMER.name);
  rewind(MOVED_IN_DAYS_AGO);
  const house = await server.newHouse(
    Object.values(HOUSEMATES).map(({ name }) => name),
    { name: 'Linden Flat', timeZone: TIME_ZONE, address: 'Lindenstraße 14, Berlin' },
  );
  // The code and the sessions were made on moving day, and would have run out since.
  const nextWeek = new Date(now.getTime() + 7 * 86_400_000);
  await app.db.run('UPDATE houses SET invite_code_expires_at = $2 WHERE id = $1', [
    house.id,
    nextWeek,
  ]);

  const passwordHash = await bcrypt.hash(SAMPLE_PASSWORD, 4);
  const withLogin = async (user: TestUser, email: string): Promise<TestUser> => {
    await app.db.run('UPDATE users SET email = $2, password_hash = $3 WHERE id = $1', [
      user.id,
      email,
      passwordHash,
    ]);
    await app.db.run('UPDATE sessions SET expires_at = $2 WHERE user_id = $1', [user.id, nextWeek]);
    return { ...user, email, password: SAMPLE_PASSWORD };
  };
  const people = await Promise.all(
    Object.entries(HOUSEMATES).map(async ([key, { email }], index) => [
      key,
      await withLogin(house.members[index] as TestUser, email),
    ]),
  );
  return {
    app,
    house,
    today,
    people: Object.fromEntries(people),
    newcomer: await withLogin(newcomer, NEWCOMER.email),
    rewind,
  };
}
