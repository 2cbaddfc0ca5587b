import { randomUUID } from 'node:crypto';
import {
  catchUpChore,
  completeChore,
  deleteChore,
  listChores,
  listCompletions,
  MAX_CHORES,
  undoCompletion,
  updateChore,
  type Chore,
} from '@evenhouse/core/contracts/chores';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { addChore, choreSeenBy, noticesOf, tapDone } from './support/schedules';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
let a: TestUser, b: TestUser, c: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-02-27T12:00:00Z');
  [a, b, c] = (await server.newHouse()).members;
});

const edit = (member: TestUser, chore: Chore, changes: object) =>
  member.call(updateChore, {
    params: { id: chore.id },
    body: { ...chore, currentIndex: undefined, ...changes },
  });

const undo = (member: TestUser, { id, lastCompletion }: Chore) =>
  member.call(undoCompletion, { params: { id, completionId: lastCompletion?.id ?? '' } });

describe('Done', () => {
  it('passes a weekly turn from A to B, seven days on, and tells B at once', async () => {
    const chore = await addChore([a, b]);
    expect(chore).toMatchObject({ assigneeId: a.id, nextDue: '2027-03-01', currentIndex: 0 });
    expect(await tapDone(a, chore)).toMatchObject({
      assigneeId: b.id,
      nextDue: '2027-03-08',
      currentIndex: 1,
    });
    expect(await noticesOf(b, 'chore_turn')).toMatchObject([{ title: 'Your turn next: Bins' }]);
  });

  it('goes A, C, A with B skipped, and to nobody with everyone skipped', async () => {
    const second = await tapDone(a, await addChore([a, b, c], { skipped: [b.id] }));
    expect(second.assigneeId).toBe(c.id);
    expect((await tapDone(c, second)).assigneeId).toBe(a.id);
    expect((await edit(a, second, { skipped: second.rotation })).assigneeId).toBeNull();
  });

  it('credits A for B’s turn and moves on from B', async () => {
    const done = await tapDone(a, await tapDone(a, await addChore([a, b, c])));
    expect(done.assigneeId).toBe(c.id);
    const { items } = await c.call(listCompletions, { query: { choreId: done.id } });
    expect(items[0]).toMatchObject({
      userId: a.id,
      assigneeId: b.id,
      dueDate: '2027-03-08',
      choreName: 'Bins',
    });
  });

  it('counts once when several people tap it for the same date', async () => {
    const chore = await addChore([a, b, c]);
    await Promise.all([a, b, c].map((member) => tapDone(member, chore)));
    expect((await a.call(listCompletions)).items).toHaveLength(1);
    expect(await choreSeenBy(a, chore)).toMatchObject({ assigneeId: b.id, nextDue: '2027-03-08' });
  });

  it('refuses a date that is not the current turn', async () => {
    const { id } = await addChore([a, b]);
    await expect(
      a.call(completeChore, { params: { id }, body: { dueDate: '2027-03-08' } }),
    ).rejects.toMatchObject({ status: 409, code: 'chore_turn_changed' });
  });

  it('keeps the anchor day of a monthly chore', async () => {
    let chore = await addChore([a], { frequency: 'monthly', startDate: '2027-01-31' });
    for (const nextDue of ['2027-02-28', '2027-03-31', '2027-04-30']) {
      chore = await tapDone(a, chore);
      expect(chore.nextDue).toBe(nextDue);
    }
  });

  it('steps to 8 March when done on the 23rd; Catch up moves it to the 29th with the same assignee', async () => {
    const chore = await addChore([a, b]);
    server.clock.set('2027-03-23T12:00:00Z');
    expect((await tapDone(a, chore)).nextDue).toBe('2027-03-08');
    const input = { params: { id: chore.id }, body: { dueDate: '2027-03-08' } };
    for (const member of [a, b]) {
      expect(await member.call(catchUpChore, input)).toMatchObject({
        nextDue: '2027-03-29',
        assigneeId: b.id,
      });
    }
  });

  it('pages its history', async () => {
    let chore = await addChore([a], { frequency: 'daily' });
    for (let turn = 0; turn < 52; turn++) chore = await tapDone(a, chore);
    const first = await b.call(listCompletions);
    const second = await b.call(listCompletions, { query: { cursor: first.nextCursor } });
    expect(first.items).toHaveLength(50);
    expect(second).toMatchObject({
      items: [{ dueDate: '2027-03-02' }, { dueDate: '2027-03-01' }],
      nextCursor: null,
    });
  });
});

describe('Undo', () => {
  it('takes back only the latest completion, with its assignee and due date', async () => {
    const first = await tapDone(a, await addChore([a, b, c]));
    const second = await tapDone(b, first);
    await expect(undo(a, first)).rejects.toMatchObject({ code: 'chore_not_latest' });
    expect(await undo(a, second)).toEqual(first);
    expect(await noticesOf(b, 'chore_reopened')).toHaveLength(1);
  });

  it('takes back nothing more when repeated', async () => {
    const done = await tapDone(b, await tapDone(a, await addChore([a, b])));
    await undo(b, done);
    await expect(undo(b, done)).rejects.toMatchObject({ status: 404 });
    expect((await a.call(listCompletions)).items).toHaveLength(1);
  });
});

describe('the editor', () => {
  it('is for admins', async () => {
    const chore = await addChore([a, b]);
    const refusal = { status: 403, code: 'admin_only' };
    await expect(addChore([b, a])).rejects.toMatchObject(refusal);
    await expect(edit(b, chore, { name: 'Mine' })).rejects.toMatchObject(refusal);
    await expect(b.call(deleteChore, { params: { id: chore.id } })).rejects.toMatchObject(refusal);
  });

  it('answers a repeated clientId with the first chore, also after its deletion', async () => {
    const clientId = randomUUID();
    const { id } = await addChore([a], { clientId });
    await a.call(deleteChore, { params: { id } });
    expect(await addChore([a], { clientId, name: 'Again' })).toMatchObject({ id, name: 'Bins' });
    expect((await a.call(listChores)).items).toEqual([]);
  });

  it('refuses an empty wheel, a repeated member and an outsider', async () => {
    const outsider = await server.newUser();
    for (const rotation of [[], [a.id, a.id], [a.id, outsider.id]]) {
      await expect(addChore([a], { rotation })).rejects.toMatchObject({
        status: 400,
        fields: { rotation: expect.any(String) },
      });
    }
  });

  it('keeps a turn that moved on while it was open, and refuses a stale edit', async () => {
    const opened = await addChore([a, b, c]);
    await tapDone(a, opened);
    const saved = await edit(a, opened, { rotation: [c.id, a.id, b.id] });
    expect(saved).toMatchObject({ assigneeId: b.id, currentIndex: 2, nextDue: '2027-03-08' });
    await expect(edit(a, opened, { name: 'Late' })).rejects.toMatchObject({
      status: 409,
      details: { current: saved },
    });
    expect((await edit(a, saved, { currentIndex: 0 })).assigneeId).toBe(c.id);
  });

  it('pauses a chore, and resumes it without a backlog', async () => {
    const paused = await edit(a, await addChore([a, b]), { active: false });
    await expect(tapDone(a, paused)).rejects.toMatchObject({ code: 'chore_paused' });
    server.clock.set('2027-03-10T12:00:00Z');
    expect(await edit(a, paused, { active: true })).toMatchObject({
      assigneeId: a.id,
      nextDue: '2027-03-15',
    });
  });

  it('refuses more chores than the limit', async () => {
    for (let count = 0; count < MAX_CHORES; count++) await addChore([a]);
    await expect(addChore([a])).rejects.toMatchObject({ code: 'chore_limit' });
  });

  it('cannot reach a chore of another house', async () => {
    const chore = await tapDone(a, await addChore([a, b]));
    const [neighbour] = (await server.newHouse(['Nia'])).members;
    await expect(tapDone(neighbour, chore)).rejects.toMatchObject({ status: 404 });
    await expect(neighbour.call(deleteChore, { params: { id: chore.id } })).rejects.toMatchObject({
      status: 404,
    });
    expect((await neighbour.call(listCompletions, { query: { choreId: chore.id } })).items).toEqual(
      [],
    );
  });
});
