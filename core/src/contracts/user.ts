import * as z from '@evenhouse/core/zod';
import { LANGUAGES } from '../locales/languages';
import { idField, instantField, textField } from './fields';

export const MAX_NAME_LENGTH = 40;
export const displayNameField = textField(1, MAX_NAME_LENGTH);

export const notifyPrefsSchema = z.object({
  chore: z.boolean(),
  todo: z.boolean(),
  bill: z.boolean(),
  chat: z.boolean(),
  expense: z.boolean(),
});
export type NotifyPrefs = z.infer<typeof notifyPrefsSchema>;

export const userSchema = z.object({
  id: idField,
  displayName: z.string(),
  email: z.string(),
  avatarUrl: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
  emailReminders: z.boolean(),
  /** For mail and push, which have no request to take a language from. */
  language: z.enum(LANGUAGES),
  hasPassword: z.boolean(),
  createdAt: instantField,
});
export type User = z.infer<typeof userSchema>;
