import { randomUUID } from 'node:crypto';
import { createBill, payBill } from '@evenhouse/core/contracts/bills';
import { completeChore, type Chore } from '@evenhouse/core/contracts/chores';
import {
  createExpense,
  deleteExpense,
  updateExpense,
  type Expense,
} from '@evenhouse/core/contracts/expenses';
import { createSettlement, undoSettlement } from '@evenhouse/core/contracts/settlements';
import { createTodo, tickTodo } from '@evenhouse/core/contracts/todos';
import { expenseBody } from '../../backend/test/support/expenses';
import type { PatientClient } from './patientClient';

/** What the servers have acknowledged: for each kind of record, the value that each id must hold. */
export const newAcknowledged = () => ({
  expenses: {} as Record<string, number | null>,
  settlements: {} as Record<string, number | null>,
  todos: {} as Record<string, string>,
  messages: {} as Record<string, string>,
  paidBills: {} as Record<string, number>,
  choreTurns: {} as Record<string, number>,
});

export interface Housemate {
  me: PatientClient;
  others: PatientClient[];
  /** Nobody else completes it, so this client knows which turn is due. */
  chore: Chore;
  acknowledged: ReturnType<typeof newAcknowledged>;
}

type Operation = (housemate: Housemate, amountMinor: number) => Promise<unknown>;

const DATE = '2027-03-10';

/** A retry may learn that its first try went through. */
const unlessAlready = (code: string) => (error: { code?: string }) => {
  if (error.code !== code) throw error;
};

async function spend(
  { me, others, acknowledged }: Housemate,
  amountMinor: number,
): Promise<Expense> {
  const among = [me, ...others.slice(amountMinor % others.length)];
  const expense = await me.call(createExpense, { body: expenseBody(me, among, { amountMinor }) });
  acknowledged.expenses[expense.id] = amountMinor;
  return expense;
}

async function settle(
  { me, others, acknowledged }: Housemate,
  amountMinor: number,
): Promise<string> {
  const toUserId = others[amountMinor % others.length]!.id;
  const body = { clientId: randomUUID(), fromUserId: me.id, toUserId, amountMinor, date: DATE };
  const { id } = await me.call(createSettlement, { body });
  acknowledged.settlements[id] = amountMinor;
  return id;
}

export function addBill(me: PatientClient, name: string, amountMinor: number) {
  return me.call(createBill, {
    body: {
      clientId: randomUUID(),
      name,
      amountMinor,
      dueDate: '2150-01-01',
      recurrence: 'none',
      remindDaysBefore: 0,
    },
  });
}

export const OPERATIONS: Record<string, Operation> = {
  spend,
  settle,

  async spendAndCorrect(housemate, amountMinor) {
    const expense = await spend(housemate, amountMinor + 1);
    await housemate.me
      .call(updateExpense, { params: { id: expense.id }, body: { ...expense, amountMinor } })
      .catch(unlessAlready('stale_version'));
    housemate.acknowledged.expenses[expense.id] = amountMinor;
  },

  async spendAndDelete(housemate, amountMinor) {
    const { id } = await spend(housemate, amountMinor);
    await housemate.me.call(deleteExpense, { params: { id } });
    housemate.acknowledged.expenses[id] = null;
  },

  async settleAndUndo(housemate, amountMinor) {
    const id = await settle(housemate, amountMinor);
    await housemate.me.call(undoSettlement, { params: { id } });
    housemate.acknowledged.settlements[id] = null;
  },

  async addAndTickTodo({ me, acknowledged }, number) {
    const { id } = await me.call(createTodo, {
      body: { clientId: randomUUID(), text: `Task ${number}` },
    });
    await me.call(tickTodo, { params: { id }, body: { clientId: randomUUID(), status: 'done' } });
    acknowledged.todos[id] = me.id;
  },

  async chat({ me, acknowledged }, number) {
    const text = `Message ${number}`;
    acknowledged.messages[(await me.say(text)).id] = text;
  },

  async payAndSplitBill({ me, acknowledged }, amountMinor) {
    const { id } = await addBill(me, 'Gas', amountMinor);
    await me
      .call(payBill, { params: { id }, body: { paidBy: me.id, split: true } })
      .catch(unlessAlready('bill_already_paid'));
    acknowledged.paidBills[id] = amountMinor;
  },

  async doChore(housemate) {
    const { me, chore, acknowledged } = housemate;
    housemate.chore = await me.call(completeChore, {
      params: { id: chore.id },
      body: { dueDate: chore.nextDue },
    });
    acknowledged.choreTurns[chore.id] = (acknowledged.choreTurns[chore.id] ?? 0) + 1;
  },
};
