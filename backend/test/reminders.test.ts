import { deleteBill, undoBillPayment, updateBill } from '@evenhouse/core/contracts/bills';
import { deleteChore, updateChore } from '@evenhouse/core/contracts/chores';
import { updateHouse } from '@evenhouse/core/contracts/houses';
import { updateMe } from '@evenhouse/core/contracts/me';
import { listReminders, MAX_SCHEDULED_REMINDERS } from '@evenhouse/core/contracts/reminders';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { mailReminder } from '../src/services/personalReminders';
import { sweepReminders } from '../src/services/reminders';
import { addBill, addChore, noticesOf, pay, tapDone } from './support/schedules';
import { startTestServer, type TestHouse, type TestServer, type TestUser } from './support/server';

let server: TestServer;
let house: TestHouse;
let a: TestUser, b: TestUser, c: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function moveIn(now: string) {
  server.clock.set(now);
  house = await server.newHouse();
  [a, b, c] = house.members;
}
beforeEach(() => moveIn('2027-02-27T12:00:00Z'));

async function sweepAt(instant: string) {
  server.clock.set(instant);
  await sweepReminders(server.app);
}

const remindersOf = (member: TestUser) =>
  noticesOf(member, 'chore_due', 'bill_due', 'bill_overdue');
const scheduleOf = async (member: TestUser) => (await member.call(listReminders)).items;

describe('a chore’s reminder', () => {
  it('counts as read once someone has done the turn', async () => {
    const chore = await addChore([a, b]);
    await sweepAt('2027-03-01T08:00:00Z');
    await tapDone(c, chore);
    expect(await remindersOf(a)).toMatchObject([{ read: true }]);
    expect(await noticesOf(b, 'chore_turn')).toMatchObject([{ read: false }]);
  });

  it('reaches only the assignee, at 09:00, with the name and description', async () => {
    await addChore([a, b], { description: 'Paper goes out too.' });
    await sweepAt('2027-03-01T07:59:00Z');
    expect(await remindersOf(a)).toEqual([]);
    await sweepAt('2027-03-01T08:00:00Z');
    expect(await remindersOf(a)).toMatchObject([
      { title: 'Your turn: Bins', body: expect.stringContaining('Paper goes out too.') },
    ]);
    expect(await remindersOf(b)).toEqual([]);
  });

  it('follows the word that the turn has passed', async () => {
    await tapDone(a, await addChore([a, b]));
    await sweepAt('2027-03-08T08:00:00Z');
    expect(await noticesOf(b, 'chore_turn', 'chore_due')).toMatchObject([
      { kind: 'chore_turn' },
      { kind: 'chore_due' },
    ]);
    expect(await remindersOf(a)).toEqual([]);
  });

  it('moves from 08:00Z to 07:00Z when Berlin’s clocks go forward', async () => {
    for (const startDate of ['2027-03-27', '2027-03-28']) await addChore([a], { startDate });
    const counts = [];
    for (const instant of ['27T07:59', '27T08:00', '28T06:59', '28T07:00']) {
      await sweepAt(`2027-03-${instant}:00Z`);
      counts.push((await remindersOf(a)).length);
    }
    expect(counts).toEqual([0, 1, 1, 2]);
  });
});

describe('a bill’s reminder', () => {
  it('reaches everyone with bill notices on, and once more when it turns overdue', async () => {
    await c.call(updateMe, { body: { notifyPrefs: { bill: false } } });
    await addBill(a);
    for (const day of ['08', '09', '10', '11', '12']) await sweepAt(`2027-03-${day}T08:00:00Z`);
    for (const member of [a, b]) {
      expect(await remindersOf(member)).toMatchObject([
        {
          title: 'Bill due: Power',
          body: '€90.00 is due on March 10.',
          createdAt: expect.stringContaining('03-08T08:00'),
        },
        { title: 'Bill overdue: Power', createdAt: expect.stringContaining('03-11T08:00') },
      ]);
    }
    expect(await remindersOf(c)).toEqual([]);
  });

  it('follows the house to another time zone', async () => {
    await addBill(a);
    await a.call(updateHouse, {
      body: { ...house, members: undefined, timeZone: 'America/Los_Angeles' },
    });
    await sweepAt('2027-03-08T16:59:00Z');
    expect(await remindersOf(b)).toEqual([]);
    await a.call(updateHouse, {
      body: { ...house, members: undefined, version: 2, timeZone: 'Asia/Tokyo' },
    });
    expect(await remindersOf(b)).toHaveLength(1);
  });
});

describe('every reminder', () => {
  it('goes out at once when its time has passed as the item is made', async () => {
    server.clock.set('2027-03-09T15:00:00Z');
    await addChore([a], { rotation: [b.id] });
    await addBill(a);
    expect(await remindersOf(b)).toHaveLength(2);
    await sweepReminders(server.app);
    expect(await noticesOf(b, 'chore_turn', 'chore_due', 'bill_due')).toHaveLength(2);
  });

  it('goes out once after downtime, with two instances sweeping', async () => {
    const second = await startTestServer({
      clock: server.clock,
      settings: { DATABASE_URL: server.app.settings.DATABASE_URL },
    });
    await addChore([a]);
    await addBill(a);
    server.clock.set('2027-03-09T15:00:00Z');
    await Promise.all([server, second, server, second].map(({ app }) => sweepReminders(app)));
    await second.close();
    expect((await remindersOf(a)).map(({ kind }) => kind).sort()).toEqual([
      'bill_due',
      'chore_due',
    ]);
  });

  it('goes out once on the night the clocks go back', async () => {
    await moveIn('2027-10-29T12:00:00Z');
    await addChore([a], { startDate: '2027-10-31' });
    await addBill(a, { dueDate: '2027-10-31', remindDaysBefore: 0 });
    for (let hour = 0; hour < 10; hour++) await sweepAt(`2027-10-31T0${hour}:00:00Z`);
    const atNine = { createdAt: expect.stringContaining('T08:00') };
    expect(await remindersOf(a)).toMatchObject([atNine, atNine]);
    expect(await remindersOf(b)).toMatchObject([atNine]);
  });

  it('is never sent for something done, paused, paid, moved or deleted', async () => {
    await tapDone(a, await addChore([a], { frequency: 'monthly' }));
    await pay(a, (await addBill(a)).id);
    await a.call(deleteChore, { params: { id: (await addChore([a])).id } });
    await a.call(deleteBill, { params: { id: (await addBill(a)).id } });
    for (const changes of [{ active: false }, { startDate: '2027-04-01' }]) {
      const chore = await addChore([a]);
      await a.call(updateChore, { params: { id: chore.id }, body: { ...chore, ...changes } });
    }
    const bill = await addBill(a);
    await a.call(updateBill, { params: { id: bill.id }, body: { ...bill, dueDate: '2027-04-01' } });
    await sweepAt('2027-03-15T08:00:00Z');
    expect(await remindersOf(a)).toEqual([]);
  });

  it('comes back with a payment that is undone, but does not repeat', async () => {
    const { id } = await pay(a, (await addBill(a)).id);
    await a.call(undoBillPayment, { params: { id } });
    await sweepAt('2027-03-08T08:00:00Z');
    await pay(a, id);
    await a.call(undoBillPayment, { params: { id } });
    expect(await remindersOf(b)).toHaveLength(1);
  });
});

describe('by e-mail', () => {
  it('goes to those who asked for it', async () => {
    await b.call(updateMe, { body: { emailReminders: true } });
    await addBill(a);
    await sweepAt('2027-03-08T08:00:00Z');
    expect(await server.inbox.take(b.email)).toMatchObject({
      subject: 'Bill due: Power (Flat 3)',
      text: expect.stringContaining('€90.00 is due on March 10.'),
    });
    expect(server.inbox.mails).toEqual([]);
  });

  it('is dropped when the bill was paid before a retry', async () => {
    await b.call(updateMe, { body: { emailReminders: true } });
    const { id } = await addBill(a);
    const [{ key }] = await scheduleOf(b);
    await pay(a, id);
    await mailReminder(server.app, house.id, b.id, key);
    expect(server.inbox.mails).toEqual([]);
  });
});

describe('the phone’s schedule', () => {
  it('holds your own reminders, soonest first, under the keys that the server will use', async () => {
    await c.call(updateMe, { body: { notifyPrefs: { bill: false } } });
    await addBill(a);
    await addChore([a, b]);
    const schedule = await scheduleOf(a);
    expect(schedule.map(({ at }) => at.slice(5, 16))).toEqual([
      '03-01T08:00',
      '03-08T08:00',
      '03-11T08:00',
    ]);
    expect([(await scheduleOf(b)).length, (await scheduleOf(c)).length]).toEqual([2, 0]);

    for (const { at } of schedule) await sweepAt(at);
    expect(await remindersOf(a)).toMatchObject(
      schedule.map(({ key, title, body }) => ({ key, title, body })),
    );
    expect(await scheduleOf(a)).toEqual([]);
  });

  it('leaves out one that was sent before its day was moved later', async () => {
    const bill = await addBill(a);
    await sweepAt('2027-03-08T08:00:00Z');
    await a.call(updateBill, { params: { id: bill.id }, body: { ...bill, remindDaysBefore: 0 } });
    expect(await scheduleOf(a)).toMatchObject([{ title: 'Bill overdue: Power' }]);
  });

  it('stays within what a phone can hold', async () => {
    for (let count = 0; count < 35; count++) await addBill(a);
    expect(await scheduleOf(a)).toHaveLength(MAX_SCHEDULED_REMINDERS);
  });
});
