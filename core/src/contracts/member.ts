import * as z from '@evenhouse/core/zod';
import { idField, instantField } from './fields';

export const MAX_ACTIVE_MEMBERS = 12;

export const memberSchema = z.object({
  userId: idField,
  /** "Former member" once they have gone; the app shows that label in its own language. */
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(['admin', 'member']),
  status: z.enum(['active', 'left', 'removed']),
  /** Tells former members apart; null for an active member and for the only former one. */
  formerNumber: z.int().nullable(),
  /** Someone an admin added who has no account yet. */
  nameOnly: z.boolean(),
  joinedAt: instantField,
});
export type Member = z.infer<typeof memberSchema>;
