import type { Message, SendMessage } from '@evenhouse/core/contracts/messages';
import { AppError, found } from '../appError';
import { blankMessage, findMessage, findSentMessage, insertMessage } from '../models/messages';
import { deleteByCause } from '../models/notifications';
import { resolvePhoto } from './photos';
import type { HouseTx } from './writeHouse';

const PREVIEW_LENGTH = 120;

const noticeKey = (message: Message): string => `message:${message.id}`;

function preview(text: string): string {
  // By code point, because PostgreSQL refuses half of an emoji.
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start}…` : start;
}

/** A resend answers with the first message and tells nobody again. */
export async function addMessage(
  tx: HouseTx,
  { clientId, text, photoUrl }: SendMessage,
): Promise<Message> {
  const identity = { houseId: tx.house.id, senderId: tx.actor.userId, clientId };
  const sentBefore = await findSentMessage(tx.db, identity);
  if (sentBefore) return sentBefore;

  const photoId = await resolvePhoto(tx, photoUrl);
  const message = await insertMessage(tx.db, { ...identity, text, photoId, sentAt: tx.now });
  tx.afterCommit(() => tx.app.realtime.messageChanged(message, tx.members));
  tx.notify({
    kind: text ? 'message' : 'message_photo',
    category: 'chat',
    to: tx.activeMembers.map(({ userId }) => userId),
    key: noticeKey(message),
    subject: { type: 'chat', id: message.id },
    params: { text: preview(text) },
  });
  return message;
}

/** Also withdraws its notices, which hold the start of its text. */
export async function removeMessage(tx: HouseTx, id: string): Promise<Message> {
  const message = found(await findMessage(tx.db, tx.house.id, id));
  if (message.senderId !== tx.actor.userId) throw new AppError(403, 'not_your_message');
  if (message.deleted) return message;

  const everyone = tx.members.map(({ userId }) => userId);
  await deleteByCause(tx.db, tx.house.id, everyone, noticeKey(message));
  const blanked = await blankMessage(tx.db, id);
  tx.afterCommit(() => tx.app.realtime.messageChanged(blanked, tx.members));
  tx.changed('messages', 'notifications');
  return blanked;
}
