import { mergeMessages, seqAfterGap } from '@evenhouse/core/chat/thread';
import { listMessages, type Message } from '@evenhouse/core/contracts/messages';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { fetchMessagesBefore } from '../../api/messagesApi';
import { onSocketEvent } from '../../api/socket';
import { useApiQuery } from '../../hooks/useApiQuery';

export interface OlderMessages {
  exist: boolean;
  load: () => void;
  isPaused: boolean;
  isPending: boolean;
}

interface Thread {
  /** The latest page, which is the part that is kept for offline use. */
  latest: UseQueryResult<unknown>;
  /** Oldest first. */
  messages: Message[];
  older: OlderMessages;
}

function usePageBefore(
  houseId: string,
  onSuccess: (page: Message[]) => void,
): UseMutationResult<Message[], Error, number> {
  return useMutation({
    mutationFn: (before: number) => fetchMessagesBefore(houseId, before),
    networkMode: 'online',
    retry: 2,
    onSuccess,
  });
}

/** Keeps every message that has been on screen, so the list never shifts under its reader. */
export function useThread(houseId: string): Thread {
  const latest = useApiQuery(listMessages);
  const [messages, setMessages] = useState<Message[]>([]);
  const add = useCallback(
    (arrived: Message[]) => setMessages((known) => mergeMessages(known, arrived)),
    [],
  );

  const [addedPage, setAddedPage] = useState<unknown>();
  if (latest.data && latest.data !== addedPage) {
    setAddedPage(latest.data);
    add(latest.data.items);
  }

  useEffect(
    () =>
      onSocketEvent('message:deleted', (gone) =>
        setMessages((known) => known.map((message) => (message.id === gone.id ? gone : message))),
      ),
    [],
  );

  const { mutate: fillGap } = usePageBefore(houseId, add);
  const gapEnd = seqAfterGap(messages);
  // Each refetch of the latest page is another chance for a fill that failed.
  useEffect(() => {
    if (gapEnd !== undefined) fillGap(gapEnd);
  }, [gapEnd, fillGap, latest.dataUpdatedAt]);

  const { mutate: loadBefore, isPending, isPaused } = usePageBefore(houseId, add);
  const oldestSeq = messages[0]?.seq ?? 1;
  const load = (): void => {
    if (oldestSeq > 1 && !isPending) loadBefore(oldestSeq);
  };

  return { latest, messages, older: { exist: oldestSeq > 1, load, isPending, isPaused } };
}
