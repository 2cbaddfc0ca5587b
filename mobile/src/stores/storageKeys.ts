export const SESSION_KEY = 'evenhouse.session';

/** Signing out removes every key that starts with this. */
export const userPrefix = (userId: string): string => `evenhouse.user.${userId}.`;
export const cacheKey = (userId: string): string => `${userPrefix(userId)}cache`;
export const outboxPrefix = (userId: string): string => `${userPrefix(userId)}outbox.`;

/** Only an id, so it may outlast a sign-out. */
export const houseKey = (userId: string): string => `evenhouse.house.${userId}`;
export const draftKey = (userId: string, houseId: string): string =>
  `${userPrefix(userId)}draft.${houseId}`;
