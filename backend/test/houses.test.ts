import { randomUUID } from 'node:crypto';
import { createBill } from '@evenhouse/core/contracts/bills';
import {
  createHouse,
  deleteHouse,
  getHouse,
  joinHouse,
  listHouses,
  updateHouse,
} from '@evenhouse/core/contracts/houses';
import {
  listInvites,
  mailInvite,
  previewInvite,
  renewInviteCode,
  textInvite,
} from '@evenhouse/core/contracts/invites';
import { addMember, listMembers } from '@evenhouse/core/contracts/members';
import { createSettlement } from '@evenhouse/core/contracts/settlements';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { spend } from './support/expenses';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function newFlat() {
  const { members, ...house } = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = members as [TestUser, TestUser];
  return { house, ana, ben };
}

async function newcomerTries(code: string) {
  return (await server.newUser()).send(joinHouse, { body: { code } });
}

describe('a house', () => {
  const details = { name: 'Flat 3', currency: 'EUR', timeZone: 'Europe/Berlin' };

  test('is made once, however often the request is repeated', async () => {
    const ana = await server.newUser();
    const body = { ...details, clientId: randomUUID() };
    const [first, second] = await Promise.all([
      ana.call(createHouse, { body }),
      ana.call(createHouse, { body }),
    ]);
    expect(second).toEqual(first);
    expect((await ana.call(listHouses)).items).toEqual([{ ...first, memberCount: 1, netMinor: 0 }]);
  });

  test.each([
    ['name', 'x'.repeat(41)],
    ['currency', 'EURO'],
    ['timeZone', 'Mars/Base'],
    ['timeZone', '+01:00'],
  ])('cannot have the %s %s', async (field, value) => {
    const { body } = await (
      await server.newUser()
    ).send(createHouse, { body: { ...details, [field]: value } });
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('refuses a stale edit with the current record', async () => {
    const { house, ana } = await newFlat();
    const current = await ana.call(updateHouse, {
      body: { ...house, currency: 'CHF', rules: 'Shoes off' },
    });
    await expect(ana.call(updateHouse, { body: house })).rejects.toMatchObject({
      status: 409,
      details: { current },
    });
  });

  test.each(['expense', 'settlement', 'bill'] as const)(
    'keeps its currency after the first %s',
    async (kind) => {
      const { house, ana, ben } = await newFlat();
      const record = {
        clientId: randomUUID(),
        amountMinor: 100,
        date: '2027-03-01',
        dueDate: '2099-03-01',
      };
      await {
        expense: () => spend(ana, [ben]),
        settlement: () =>
          ana.call(createSettlement, { body: { ...record, fromUserId: ana.id, toUserId: ben.id } }),
        bill: () =>
          ana.call(createBill, {
            body: { ...record, name: 'Gas', recurrence: 'none', remindDaysBefore: 0 },
          }),
      }[kind]();
      await expect(
        ana.call(updateHouse, { body: { ...house, currency: 'USD' } }),
      ).rejects.toMatchObject({ code: 'currency_in_use' });
    },
  );

  test('is deleted by an admin who gives its name', async () => {
    const { ana, ben } = await newFlat();
    await spend(ana, [ben]);
    expect((await ben.send(deleteHouse, { body: { name: 'Flat 3' } })).status).toBe(403);
    expect((await ana.send(deleteHouse, { body: { name: 'Flat 4' } })).status).toBe(400);
    await ana.call(deleteHouse, { body: { name: ' flat 3' } });
    expect((await ben.send(getHouse)).status).toBe(404);
  });
});

describe('the invite code', () => {
  test('has no look-alike characters, and ignores case and spaces', async () => {
    const { house, ana } = await newFlat();
    for (let round = 0; round < 20; round++) {
      expect((await ana.call(renewInviteCode)).inviteCode).toMatch(/^[^01OILZ2S5B8a-z]{6}$/);
    }
    expect((await newcomerTries(house.inviteCode)).body.code).toBe('invite_unknown');
    const { inviteCode } = await ana.call(getHouse);
    expect((await newcomerTries([...inviteCode.toLowerCase()].join(' '))).body.id).toBe(house.id);
  });

  test('lasts seven days', async () => {
    const { house } = await newFlat();
    server.clock.advance({ days: 6, hours: 23 });
    expect((await newcomerTries(house.inviteCode)).status).toBe(200);
    server.clock.advance({ hours: 1 });
    expect((await newcomerTries(house.inviteCode)).body.message).toBe(
      'code expired, ask for a new one',
    );
  });

  test('changes nothing for someone who is already in', async () => {
    const { house, ana } = await newFlat();
    const before = await ana.call(listMembers);
    await ana.call(joinHouse, { body: { code: house.inviteCode } });
    expect(await ana.call(listMembers)).toEqual(before);
  });

  test('allows ten wrong guesses, and a right one in between buys no more', async () => {
    const { house, ben } = await newFlat();
    for (let guess = 0; guess < 10; guess++) {
      await ben.call(previewInvite, { body: { code: house.inviteCode } });
      expect((await ben.send(joinHouse, { body: { code: '000000' } })).status).toBe(404);
    }
    expect((await ben.send(previewInvite, { body: { code: '000000' } })).status).toBe(429);
  });

  test('admits the 12th member and not the 13th, at the same moment', async () => {
    const { house, ana } = await newFlat();
    const addGuest = () =>
      ana.send(addMember, { body: { clientId: randomUUID(), displayName: 'Guest' } });
    await Promise.all(Array.from({ length: 9 }, addGuest));
    const replies = await Promise.all([
      newcomerTries(house.inviteCode),
      newcomerTries(house.inviteCode),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await addGuest()).body.code).toBe('house_full');
  });
});

describe('sending an invite', () => {
  test('mails the link and the code, three times a day at most', async () => {
    const { house, ana } = await newFlat();
    const body = { email: 'cleo@example.test' };
    for (let sent = 0; sent < 3; sent++) await ana.call(mailInvite, { body });
    expect((await ana.send(mailInvite, { body })).status).toBe(429);

    const { subject, text } = await server.inbox.take(body.email);
    expect(subject).toBe('Ana invited you to Flat 3 on Evenhouse');
    expect(text).toContain(`${server.url}/join/${house.inviteCode}`);
  });

  test('refuses a code that has expired', async () => {
    const { ana } = await newFlat();
    server.clock.advance({ days: 8 });
    expect((await ana.send(mailInvite, { body: { email: 'dev@example.test' } })).body.code).toBe(
      'invite_needs_renewal',
    );
  });

  test('offers SMS only where a service is handed in', async () => {
    const { house, ana } = await newFlat();
    const body = { phone: '0049 (151) 234-5678' };
    expect((await ana.call(listInvites)).canSendSms).toBe(false);
    expect((await ana.send(textInvite, { body })).body.code).toBe('sms_not_offered');

    const send = vi.fn();
    server.app.providers.sms = { send };
    onTestFinished(() => void delete server.app.providers.sms);
    expect(
      (await ana.send(textInvite, { body: { phone: '0151 2345678' } })).body.fields.phone,
    ).toMatch(/country code/);
    await ana.call(textInvite, { body });
    expect(send).toHaveBeenCalledWith(
      '+491512345678',
      expect.stringContaining(`/join/${house.inviteCode}`),
    );
  });
});
