import { getBalances, type Balances } from '@evenhouse/core/contracts/balances';
import type { Expense, ExpenseValues } from '@evenhouse/core/contracts/expenses';
import type { Member } from '@evenhouse/core/contracts/member';
import { effectOn } from '@evenhouse/core/money/expenseEffect';
import { splitAmount, sum } from '@evenhouse/core/money/split';
import { useMemo } from 'react';
import { useExpenses } from '../../api/expensesApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useHouse } from '../../hooks/useHouse';
import { useOutboxItems, type OutboxItem } from '../../stores/outbox';

interface QueuedEntry {
  key: string;
  expense: ExpenseValues;
  item: OutboxItem<'expense'>;
}

export type FeedEntry = QueuedEntry | { key: string; expense: Expense; item?: undefined };

interface ExpenseFeed {
  list: ReturnType<typeof useExpenses>;
  /** Refused expenses first, then queued and stored ones by date. */
  entries: FeedEntry[];
  netMinor: number | undefined;
  refresh: () => Promise<unknown>;
}

function queuedEntries(items: OutboxItem<'expense'>[], members: Member[]): QueuedEntry[] {
  const order = members.map((member) => member.userId);
  return items.map((item) => {
    const { refund = false, photoUrl = null } = item.payload;
    const split = splitAmount(item.payload, order);
    const shares = split.ok ? split.shares : [];
    return { key: item.id, item, expense: { ...item.payload, refund, photoUrl, shares } };
  });
}

function merge(queued: QueuedEntry[], stored: Expense[]): FeedEntry[] {
  const arrived = new Set(stored.map((expense) => expense.clientId));
  const refused = queued.filter(({ item }) => item.status === 'refused');
  const waiting = queued.filter(({ item }) => item.status !== 'refused' && !arrived.has(item.id));
  const dated = [...waiting.reverse(), ...stored.map((expense) => ({ key: expense.id, expense }))];
  if (waiting.length > 0)
    dated.sort((a, b) => Date.parse(b.expense.date) - Date.parse(a.expense.date));
  return [...refused, ...dated];
}

/** The server's figure, and on top of it each queued expense that it does not hold yet. */
function netWithQueued(
  userId: string,
  { nets, countedClientIds }: Balances,
  queued: QueuedEntry[],
): number {
  const counted = queued.map(({ item }) => countedClientIds.includes(item.id));
  // The server names only the latest few. Sending is in order, so those sent earlier are in too.
  const lastCounted = counted.lastIndexOf(true);
  const uncounted = queued.filter(({ item }, index) =>
    item.status === 'sent' ? index > lastCounted : item.status === 'pending' && !counted[index],
  );
  const stored = nets.find((net) => net.userId === userId)?.netMinor ?? 0;
  return stored + sum(uncounted.map(({ expense }) => effectOn(userId, expense)));
}

/** What the Expenses tab shows: the server's ledger with this device's outbox laid over it. */
export function useExpenseFeed(): ExpenseFeed {
  const { me, members } = useHouse();
  const list = useExpenses();
  const balances = useApiQuery(getBalances);
  const items = useOutboxItems('expense');
  const queued = useMemo(() => queuedEntries(items, members), [items, members]);
  return {
    list,
    entries: useMemo(() => merge(queued, list.items), [queued, list.items]),
    netMinor: balances.data && netWithQueued(me.userId, balances.data, queued),
    refresh: () => Promise.all([list.refetch(), balances.refetch()]),
  };
}
