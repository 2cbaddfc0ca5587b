import type { Resource } from '@evenhouse/core/contracts/endpoint';
import type { Member } from '@evenhouse/core/contracts/member';
import type { Message } from '@evenhouse/core/contracts/messages';
import type { ImportProgress } from '@evenhouse/core/contracts/socket';
import type { StoredNotice } from '../models/notifications';

/** Tells connected apps what changed. Call it after the commit. */
export interface Realtime {
  /** `members` includes former ones, whose sockets must not hear it. */
  houseChanged(houseId: string, members: Member[], resources: Resource[]): void;
  userChanged(userIds: string[], resources: Resource[]): void;
  messageChanged(message: Message, members: Member[]): void;
  notify(notices: StoredNotice[]): void;
  importProgress(userId: string, progress: ImportProgress): void;
  memberJoined(houseId: string, userId: string): void;
  memberGone(houseId: string, userId: string): void;
  sessionsEnded(sessionIds: string[]): void;
  /** Closes the HTTP server too. */
  close(): Promise<void>;
}
