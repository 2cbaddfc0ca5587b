import type { NoticeCategory, UnreadCount } from '@evenhouse/core/contracts/notifications';
import { useEffect, useRef } from 'react';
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

/**
 * The open tab has no badge. Entering or leaving a tab reads its notices; until then, those that
 * arrive on it, or wait on it when the app opens, count on the inbox.
 */
export function useTabBadges(open: TabName): (tab: TabName) => number {
  const { ofTab, clearTab } = useBadges();
  const before = useRef(open);
  useEffect(() => {
    if (before.current !== open) [before.current, open].forEach(clearTab);
    before.current = open;
  });
  return (tab) => (tab === open ? 0 : ofTab(tab));
}
