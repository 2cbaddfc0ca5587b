import { randomUUID } from 'node:crypto';
import { createAbsence } from '@evenhouse/core/contracts/absences';
import { createBill, listBills, payBill } from '@evenhouse/core/contracts/bills';
import {
  completeChore,
  createChore,
  listChores,
  type Chore,
} from '@evenhouse/core/contracts/chores';
import { listNotifications } from '@evenhouse/core/contracts/notifications';
import type { TestUser } from './server';

type Caller = Pick<TestUser, 'id' | 'call'>;

/** Weekly from 1 March 2027, added by the first of `people`. */
export function addChore(people: Caller[], changes: object = {}) {
  const rotation = people.map(({ id }) => id);
  const chore = {
    name: 'Bins',
    frequency: 'weekly',
    startDate: '2027-03-01',
    rotation,
    skipped: [],
  };
  return people[0].call(createChore, { body: { clientId: randomUUID(), ...chore, ...changes } });
}

export function tapDone(member: Caller, { id, nextDue }: Chore) {
  return member.call(completeChore, { params: { id }, body: { dueDate: nextDue } });
}

export async function choreSeenBy(member: Caller, { id }: Chore) {
  return (await member.call(listChores)).items.find((chore) => chore.id === id) as Chore;
}

export function goAway(member: Caller, firstDay: string, lastDay: string, changes: object = {}) {
  return member.call(createAbsence, {
    body: { clientId: randomUUID(), firstDay, lastDay, ...changes },
  });
}

/** 90.00 a month from 10 March 2027, with a reminder two days before. */
export function addBill(member: Caller, changes: object = {}) {
  const bill = {
    name: 'Power',
    amountMinor: 9000,
    dueDate: '2027-03-10',
    recurrence: 'monthly',
    remindDaysBefore: 2,
  };
  return member.call(createBill, { body: { clientId: randomUUID(), ...bill, ...changes } });
}

export function pay(member: Caller, id: string, changes: object = {}) {
  return member.call(payBill, {
    params: { id },
    body: { paidBy: member.id, split: true, ...changes },
  });
}

export async function unpaidBills(member: Caller) {
  return (await member.call(listBills)).items.filter((bill) => bill.status !== 'paid');
}

/** Oldest first. */
export async function noticesOf(member: Caller, ...kinds: string[]) {
  const { items } = await member.call(listNotifications);
  return items.filter(({ kind }) => kinds.includes(kind)).reverse();
}
