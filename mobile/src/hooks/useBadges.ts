import type { NoticeCategory, UnreadCount } from '@evenhouse/core/contracts/notifications';
import { markSeen, useUnreadCounts } from '../api/notificationsApi';
import type { TabName } from '../navigation/tabs';
import { useCurrentHouse } from '../stores/currentHouse';

const TAB_CATEGORIES: Record<TabName, NoticeCategory> = {
  Expenses: 'expense',
  Chores: 'chore',
  Todos: 'todo',
  Bills: 'bill',
  Chat: 'chat',
};

interface Badges {
  /** Unread rows in the inbox, from every house. */
  inbox: number;
  ofHouse: (houseId: string) => number;
  ofTab: (tab: TabName) => number;
  clearTab: (tab: TabName) => void;
}

// The inbox has one row for a house's chat, however many messages wait there.
function inboxRows(counts: UnreadCount[]): number {
  return counts.reduce((rows, { category, count }) => rows + (category === 'chat' ? 1 : count), 0);
}

export function useBadges(): Badges {
  const currentHouseId = useCurrentHouse((current) => current.houseId);
  const counts = useUnreadCounts() ?? [];
  const unreadOn = (tab: TabName): UnreadCount | undefined =>
    counts.find(
      ({ houseId, category }) => houseId === currentHouseId && category === TAB_CATEGORIES[tab],
    );

  return {
    inbox: inboxRows(counts),
    ofHouse: (id) => inboxRows(counts.filter(({ houseId }) => houseId === id)),
    ofTab: (tab) => unreadOn(tab)?.count ?? 0,
    clearTab(tab) {
      const unread = unreadOn(tab);
      // Chat clears its own, once it has marked where the new messages start.
      if (!unread || tab === 'Chat') return;
      markSeen({ houseId: unread.houseId, category: unread.category, upToId: unread.latestId });
    },
  };
}
