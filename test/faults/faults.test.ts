// Six housemates write through two servers while things break. The seed fixes what they do and
// which fault comes when; how the processes interleave differs from run to run.
import { randomUUID } from 'node:crypto';
import { getBalances } from '@evenhouse/core/contracts/balances';
import { listBills } from '@evenhouse/core/contracts/bills';
import { createChore, listChores } from '@evenhouse/core/contracts/chores';
import { listExpenses } from '@evenhouse/core/contracts/expenses';
import { listMessages } from '@evenhouse/core/contracts/messages';
import { listSettlements } from '@evenhouse/core/contracts/settlements';
import { listTodos } from '@evenhouse/core/contracts/todos';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { queueJobs } from '../../backend/src/jobs/task';
import type { TestHouse } from '../../backend/test/support/server';
import { FAULTS, startCluster, type Cluster } from './cluster';
import { addBill, newAcknowledged, OPERATIONS, type Housemate } from './operations';
import { patientClient, type PatientClient } from './patientClient';

const SEED = Number(process.env.SEED ?? 1);
const OPERATION_COUNT = Number(process.env.OPERATIONS ?? 480);
const FAULT_COUNT = Number(process.env.FAULTS ?? 8);

const acknowledged = newAcknowledged();
const overdueBills: { id: string; name: string }[] = [];
let cluster: Cluster;
let house: TestHouse;
let clients: PatientClient[] = [];

/** Stands for time passing: a bill falls overdue, and both servers are told to sweep. */
async function letBillFallDue(round: number) {
  const bill = await addBill(clients[0]!, `Overdue (${round})`, 100);
  overdueBills.push(bill);
  const { db } = cluster.site;
  await db.run('UPDATE bills SET due_date = current_date - 5, remind_at = now() WHERE id = $1', [
    bill.id,
  ]);
  await queueJobs(db, 'sweep_reminders', [{}, {}]);
}

async function runRound(housemates: Housemate[], round: number) {
  const steps = fc.sample(
    fc.tuple(fc.constantFrom(...Object.values(OPERATIONS)), fc.integer({ min: 1, max: 100_000 })),
    {
      seed: SEED * 1000 + round,
      numRuns: Math.ceil(OPERATION_COUNT / FAULT_COUNT),
      unbiased: true,
    },
  );
  const strikeAt = Math.floor(steps.length * 0.75);
  let fault: Promise<unknown> | undefined;
  await Promise.all(
    housemates.map(async (housemate) => {
      for (let step; (step = steps.pop());) {
        if (steps.length === strikeAt) {
          const server = Math.floor(round / FAULTS.length) % 2;
          const kind = FAULTS[(SEED + round) % FAULTS.length]!;
          fault = letBillFallDue(round).then(() =>
            cluster.strike(kind, server, () => steps.length > 0),
          );
        }
        const [operation, number] = step;
        await operation(housemate, number);
      }
    }),
  );
  await fault;
  await cluster.heal();
}

/** Does at once what the servers would do within minutes: sweep, free dead workers' jobs, retry. */
async function finishJobs() {
  const { db } = cluster.site;
  await queueJobs(db, 'sweep_reminders', [{}]);
  const JOBS = 'FROM graphile_worker.jobs WHERE attempts < max_attempts';
  await vi.waitFor(
    async () => {
      await db.run(`SELECT graphile_worker.force_unlock_workers(
        ARRAY(SELECT locked_by ${JOBS} AND locked_at < now() - interval '3 seconds'))`);
      await db.run(
        `SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id ${JOBS}), run_at := now())`,
      );
      expect(await db.many(`SELECT task_identifier, last_error ${JOBS}`)).toEqual([]);
    },
    { timeout: 60_000, interval: 250 },
  );
}

beforeAll(
  async () => {
    cluster = await startCluster();
    house = await cluster.site.newHouse(['Ana', 'Ben', 'Cleo', 'Dev', 'Ema', 'Finn']);
    await cluster.site.db.run('UPDATE users SET email_reminders = true');
    clients = house.members.map((user, seat) => patientClient(user, house.id, cluster.urls, seat));
    const housemates = await Promise.all(
      clients.map(async (me): Promise<Housemate> => {
        const rotation = clients.map(({ id }) => id);
        const chore = await clients[0]!.call(createChore, {
          body: {
            clientId: randomUUID(),
            name: 'Bins',
            frequency: 'daily',
            startDate: '2150-01-01',
            rotation,
          },
        });
        return { me, others: clients.filter((client) => client !== me), chore, acknowledged };
      }),
    );
    for (let round = 0; round < FAULT_COUNT; round += 1) await runRound(housemates, round);
    await finishJobs();
  },
  120_000 + OPERATION_COUNT * 100,
);

afterAll(async () => {
  for (const client of clients) client.close();
  await cluster.close();
});

async function storedPairs(sql: string) {
  const rows = await cluster.site.db.many<{ id: string; value: unknown }>(sql);
  return rows.map(({ id, value }) => [id, value]).sort();
}

const LIVE_AMOUNT = 'CASE WHEN NOT deleted THEN amount_minor END AS value';

test.each([
  ['expenses', `SELECT id, ${LIVE_AMOUNT} FROM expenses WHERE bill_id IS NULL`],
  ['settlements', `SELECT id, ${LIVE_AMOUNT} FROM settlements`],
  ['paidBills', `SELECT bill_id AS id, ${LIVE_AMOUNT} FROM expenses WHERE bill_id IS NOT NULL`],
  ['todos', 'SELECT id, done_by AS value FROM todos'],
  ['messages', 'SELECT id, text AS value FROM messages'],
  ['choreTurns', 'SELECT chore_id AS id, count(*) AS value FROM chore_completions GROUP BY 1'],
] as const)('%s hold every acknowledged write once, and nothing else', async (kind, sql) => {
  expect(acknowledged[kind]).not.toEqual({});
  expect(await storedPairs(sql)).toEqual(Object.entries(acknowledged[kind]).sort());
});

test('replies really were lost', () => {
  expect(cluster.droppedReplies()).toBeGreaterThan(0);
});

test('nets match the raw rows', async () => {
  const { nets } = await clients[0]!.call(getBalances);
  expect(nets.map(({ userId, netMinor }) => [userId, netMinor]).sort()).toEqual(
    await storedPairs(`SELECT id, sum(amount)::bigint AS value FROM (
      SELECT payer_id, amount_minor FROM expenses WHERE NOT deleted
      UNION ALL SELECT user_id, -share_minor FROM expense_shares JOIN expenses ON id = expense_id WHERE NOT deleted
      UNION ALL SELECT from_user_id, amount_minor FROM settlements WHERE NOT deleted
      UNION ALL SELECT to_user_id, -amount_minor FROM settlements WHERE NOT deleted
    ) AS moves (id, amount) GROUP BY id`),
  );
});

test('each reminder was stored once for each member, and mailed', async () => {
  for (const { id, name } of overdueBills) {
    const told = await cluster.site.db.many<{ id: string }>(
      'SELECT user_id AS id FROM notifications WHERE subject_id = $1 AND actor_id IS NULL',
      [id],
    );
    expect(told.map(({ id }) => id).sort()).toEqual(clients.map(({ id }) => id).sort());
    const mails = cluster.mails().filter(({ subject, text }) => `${subject}${text}`.includes(name));
    expect(new Set(mails.map(({ to }) => to))).toEqual(
      new Set(house.members.map(({ email }) => email)),
    );
  }
});

test('all clients read the same lists, and heard no message twice', async () => {
  for (const list of [
    listExpenses,
    listSettlements,
    listTodos,
    listMessages,
    listBills,
    listChores,
  ]) {
    const [first, ...rest] = await Promise.all(clients.map((client) => client.listAll(list)));
    for (const items of rest) expect(items).toEqual(first);
  }
  for (const { heard } of clients) {
    expect(new Set(heard.map(({ id }) => id)).size).toBe(heard.length);
    for (const { id, text } of heard) expect(acknowledged.messages[id]).toBe(text);
  }
});

test('messages cross between the servers again, both ways', async () => {
  for (const sender of clients.slice(0, 2)) {
    await vi.waitFor(
      async () => {
        const { id } = await sender.say('Still there?');
        await vi.waitUntil(() =>
          clients.every(({ heard }) => heard.some((message) => message.id === id)),
        );
      },
      { timeout: 25_000 },
    );
  }
});
