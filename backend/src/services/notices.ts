import type { NotifyPrefs } from '@evenhouse/core/contracts/user';
import type { NoticeKind } from '@evenhouse/core/locales/catalog';
import { insertNotifications } from '../models/notifications';
import type { HouseTx } from './writeHouse';

export interface Notice {
  kind: NoticeKind;
  /** The preference that can turn it off. */
  category: keyof NotifyPrefs;
  /** Whoever acted, has gone or has no account is left out. */
  to: string[];
  /** Names the cause; a person is told once per key. */
  key: string;
  subject: { type: 'expense' | 'balances' | 'todo' | 'chore' | 'bill' | 'chat' | 'house'; id?: string };
  /** For the text, which also gets `%{actor}`, `%{amount}` from `amountMinor` and `%{date}` from `day`. */
  params?: Record<string, string | number>;
}

export async function storeNotices(tx: HouseTx, notices: Notice[]): Promise<void> {
  const listeners = tx.activeMembers.filter((member) => !member.nameOnly && member !== tx.actor);
  const rows = notices.flatMap(({ to, ...notice }) =>
    listeners
      .filter(({ userId }) => to.includes(userId))
      .map(({ userId }) => ({ ...notice, userId, houseId: tx.house.id, actorId: tx.actor.userId })),
  );
  if (rows.length > 0) await insertNotifications(tx.db, rows, tx.now);
}
