import type { Message } from '@evenhouse/core/contracts/messages';
import { dateToDay } from '@evenhouse/core/dates/days';
import type { OutboxItem } from '../../stores/outbox';

const GROUP_PAUSE_MS = 10 * 60_000;

/** A message from the server, which has an `id`, or one that is still `unsent`. */
export interface ChatEntry extends Pick<Message, 'clientId' | 'senderId' | 'text' | 'sentAt'> {
  id?: string;
  photoUrl?: string | null;
  deleted?: boolean;
  unsent?: OutboxItem<'message'>;
}

export interface ChatRow {
  /** The same before and after it is sent. */
  key: string;
  entry: ChatEntry;
  /** Set on the first message of a day. */
  day?: string;
  isFirstUnread: boolean;
  startsGroup: boolean;
}

const keyOf = ({ senderId, clientId }: ChatEntry): string => `${senderId} ${clientId}`;
const dayOf = ({ sentAt }: ChatEntry): string => dateToDay(new Date(sentAt));

function queuedEntry(item: OutboxItem<'message'>): ChatEntry {
  const unsent = item.status === 'sent' ? undefined : item;
  return { ...item.payload, senderId: item.userId, sentAt: item.queuedAt, unsent };
}

/** Unsent messages go last, unless the server turns out to have them already. */
export function chatRows(
  messages: readonly Message[],
  outbox: readonly OutboxItem<'message'>[],
  firstUnreadId: string | null,
): ChatRow[] {
  const sent = new Set(messages.map(keyOf));
  const entries: ChatEntry[] = [
    ...messages,
    ...outbox.map(queuedEntry).filter((entry) => !sent.has(keyOf(entry))),
  ];
  const rows = entries.map((entry, index) => {
    const previous = entries[index - 1];
    const day = previous && dayOf(previous) === dayOf(entry) ? undefined : dayOf(entry);
    const isFirstUnread = entry.id === firstUnreadId;
    const follows =
      previous?.senderId === entry.senderId &&
      Date.parse(entry.sentAt) - Date.parse(previous.sentAt) < GROUP_PAUSE_MS;
    return {
      key: keyOf(entry),
      entry,
      day,
      isFirstUnread,
      startsGroup: !follows || !!day || isFirstUnread,
    };
  });
  // A row's headings depend on the message before it, and must not change when that one loads.
  return (messages[0]?.seq ?? 1) > 1 ? rows.slice(1) : rows;
}
