import { mergeMessages } from '@evenhouse/core/chat/thread';
import { PAGE_SIZE, type Page } from '@evenhouse/core/contracts/fields';
import { deleteMessage, listMessages, type Message } from '@evenhouse/core/contracts/messages';
import { callApi } from './client';
import { queryClient, queryKeyOf, refetchResources } from './queryClient';
import { onSocketEvent } from './socket';

/** Puts a message from the socket into the cached latest page. */
function receiveMessage(message: Message): void {
  const queryKey = queryKeyOf(listMessages, { params: { houseId: message.houseId } });
  const { dataUpdatedAt, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  queryClient.setQueryData<Page<Message>>(
    queryKey,
    (page) =>
      page && {
        ...page,
        items: mergeMessages(page.items, [message]).reverse().slice(0, PAGE_SIZE),
      },
    { updatedAt: dataUpdatedAt },
  );
  // An answer that is already on its way may be older than this message.
  if (fetchStatus === 'fetching') void refetchResources(['messages'], message.houseId);
}

export function followMessages(): () => void {
  const stops = [
    onSocketEvent('message:new', receiveMessage),
    onSocketEvent('message:deleted', receiveMessage),
  ];
  return () => stops.forEach((stop) => stop());
}

export async function fetchMessagesBefore(houseId: string, before: number): Promise<Message[]> {
  return (await callApi(listMessages, { params: { houseId }, query: { before } })).items;
}

export async function removeMessage(houseId: string, id: string): Promise<void> {
  receiveMessage(await callApi(deleteMessage, { params: { houseId, id } }));
}
