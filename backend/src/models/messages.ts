import type { Message } from '@evenhouse/core/contracts/messages';
import type { Db } from '../config/database';
import { PAGE_FETCH } from './paging';

const COLUMNS = `id, house_id AS "houseId", seq, sender_id AS "senderId", text,
  '/api/photos/' || photo_id AS "photoUrl", sent_at AS "sentAt", client_id AS "clientId", deleted`;

const AFTER_EVERY_SEQ = 2 ** 31 - 1;

type MessageIdentity = Pick<Message, 'houseId' | 'senderId' | 'clientId'>;

export function selectMessages(db: Db, houseId: string, beforeSeq?: number): Promise<Message[]> {
  return db.many(
    `SELECT ${COLUMNS} FROM messages WHERE house_id = $1 AND seq < $2
     ORDER BY seq DESC LIMIT ${PAGE_FETCH}`,
    [houseId, beforeSeq ?? AFTER_EVERY_SEQ],
  );
}

export function findMessage(db: Db, houseId: string, id: string): Promise<Message | undefined> {
  return db.maybeOne(`SELECT ${COLUMNS} FROM messages WHERE house_id = $1 AND id = $2`, [
    houseId,
    id,
  ]);
}

export function findSentMessage(db: Db, identity: MessageIdentity): Promise<Message | undefined> {
  return db.maybeOne(
    `SELECT ${COLUMNS} FROM messages WHERE house_id = $1 AND sender_id = $2 AND client_id = $3`,
    [identity.houseId, identity.senderId, identity.clientId],
  );
}

/** Call it under the house's lock, which is what keeps `seq` unique and free of holes. */
export function insertMessage(
  db: Db,
  message: MessageIdentity & { text: string; photoId: string | null; sentAt: Date },
): Promise<Message> {
  const { houseId, senderId, clientId, text, photoId, sentAt } = message;
  return db.one(
    `INSERT INTO messages (house_id, seq, sender_id, client_id, text, photo_id, sent_at)
     VALUES ($1, (SELECT coalesce(max(seq), 0) + 1 FROM messages WHERE house_id = $1), $2, $3, $4, $5, $6)
     RETURNING ${COLUMNS}`,
    [houseId, senderId, clientId, text, photoId, sentAt],
  );
}

export function blankMessage(db: Db, id: string): Promise<Message> {
  return db.one(
    `UPDATE messages SET deleted = true, text = '', photo_id = NULL WHERE id = $1 RETURNING ${COLUMNS}`,
    [id],
  );
}
