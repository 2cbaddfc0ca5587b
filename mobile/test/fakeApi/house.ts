import { randomUUID } from 'node:crypto';
import type { House } from '@evenhouse/core/contracts/house';
import { getHouse, listHouses } from '@evenhouse/core/contracts/houses';
import { getMe, updateMe } from '@evenhouse/core/contracts/me';
import type { Member } from '@evenhouse/core/contracts/member';
import { listMembers } from '@evenhouse/core/contracts/members';
import { getEntitlement } from '@evenhouse/core/contracts/premium';
import type { User } from '@evenhouse/core/contracts/user';
import { todayIn } from '@evenhouse/core/dates/today';
import { onePage, serve } from './server';

const createdAt = '2026-01-01T12:00:00.000Z';

/** Serves a user who has no house and no premium. */
export function fakeUser(displayName = 'Ana'): User {
  const user: User = {
    id: randomUUID(),
    displayName,
    email: 'ana@example.test',
    avatarUrl: null,
    notifyPrefs: { chore: true, todo: true, bill: true, chat: true, expense: true },
    emailReminders: false,
    language: 'en',
    hasPassword: true,
    createdAt,
  };
  serve(getMe, () => user);
  serve(updateMe, ({ body }) =>
    Object.assign(user, body, { notifyPrefs: { ...user.notifyPrefs, ...body.notifyPrefs } }),
  );
  serve(getEntitlement, () => ({
    userId: user.id,
    premium: false,
    expiresAt: null,
    source: 'none',
  }));
  serve(listHouses, () => onePage([]));
  return user;
}

/** Serves "Flat 3". The first name is its admin and the user who is signed in. */
export function fakeHouse(names = ['Ana', 'Ben', 'Cleo']) {
  const user = fakeUser(names[0]);
  const house: House = {
    id: randomUUID(),
    name: 'Flat 3',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    address: null,
    wifiNote: null,
    rules: null,
    inviteCode: 'K7MPQ4',
    inviteCodeExpiresAt: '2199-01-01T12:00:00.000Z',
    createdBy: user.id,
    createdAt,
    version: 1,
  };
  const members = names.map((displayName, index): Member => ({
    userId: index === 0 ? user.id : randomUUID(),
    displayName,
    avatarUrl: null,
    role: index === 0 ? 'admin' : 'member',
    status: 'active',
    formerNumber: null,
    nameOnly: false,
    joinedAt: createdAt,
  }));
  serve(getHouse, () => house);
  serve(listHouses, () => onePage([{ ...house, memberCount: members.length, netMinor: 0 }]));
  serve(listMembers, () => onePage(members));
  return { user, house, members, today: todayIn(house.timeZone, new Date()) };
}

export type FakeHouse = ReturnType<typeof fakeHouse>;
