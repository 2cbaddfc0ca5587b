import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@evenhouse/core/contracts/fields';
import { listMessages, type Message } from '@evenhouse/core/contracts/messages';
import type { FakeHouse } from './house';
import { onePage, serve } from './server';
import { emitToApp, serveSocket } from './socket';

export function fakeMessages({ house, user, members }: FakeHouse) {
  const messages: Message[] = [];

  /** Stores a housemate's message without announcing it. */
  function addMessage(details: Partial<Message>) {
    const message: Message = {
      id: randomUUID(),
      clientId: randomUUID(),
      houseId: house.id,
      seq: messages.length + 1,
      senderId: members[1].userId,
      text: '',
      photoUrl: null,
      sentAt: new Date().toISOString(),
      deleted: false,
      ...details,
    };
    messages.unshift(message);
    return message;
  }

  serve(listMessages, ({ query: { before = Infinity } }) =>
    onePage(messages.filter(({ seq }) => seq < before).slice(0, PAGE_SIZE)),
  );
  const send = serveSocket('message:send', ({ clientId, text }) => {
    const message =
      messages.find((known) => known.clientId === clientId) ??
      addMessage({ clientId, text, senderId: user.id });
    emitToApp('message:new', message);
    return { ok: true, clientId, message };
  });
  return { messages, addMessage, send };
}
