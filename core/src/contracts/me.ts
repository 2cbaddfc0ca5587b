import * as z from '@evenhouse/core/zod';
import { LANGUAGES } from '../locales/languages';
import {
  challengeSchema,
  codeAnswerSchema,
  codeField,
  newPasswordField,
  passwordField,
} from './auth';
import { defineEndpoint } from './endpoint';
import { emailField, idField, okSchema } from './fields';
import { displayNameField, notifyPrefsSchema, userSchema } from './user';

/** Shows that the caller owns the account: its password, or a mailed code if it has none. */
export const proofSchema = z.object({
  password: passwordField.optional(),
  challengeId: idField.optional(),
  code: codeField.optional(),
});
export type Proof = z.infer<typeof proofSchema>;

const me = { access: 'user', resource: 'me' } as const;

export const getMe = defineEndpoint({
  ...me,
  method: 'get',
  path: '/me',
  summary: 'Read your account',
  response: userSchema,
});

export const updateMe = defineEndpoint({
  ...me,
  method: 'patch',
  path: '/me',
  summary: 'Change your name or preferences. Whatever is left out stays as it is.',
  body: z
    .object({
      displayName: displayNameField,
      language: z.enum(LANGUAGES),
      notifyPrefs: notifyPrefsSchema.partial(),
      emailReminders: z.boolean(),
    })
    .partial(),
  response: userSchema,
});

export const requestProofCode = defineEndpoint({
  ...me,
  method: 'post',
  path: '/me/proof-code',
  summary: 'Mail a code that stands in for the password of an account without one',
  response: challengeSchema,
});

export const changePassword = defineEndpoint({
  ...me,
  method: 'put',
  path: '/me/password',
  summary: 'Set your password, and end your other sessions',
  body: proofSchema.extend({ newPassword: newPasswordField }),
  response: userSchema,
});

export const requestEmailChange = defineEndpoint({
  ...me,
  method: 'post',
  path: '/me/email',
  summary: 'Mail a code to a new address. One that is taken gets the same answer.',
  body: proofSchema.extend({ email: emailField }),
  response: challengeSchema,
});

export const confirmEmailChange = defineEndpoint({
  ...me,
  method: 'put',
  path: '/me/email',
  summary: 'Move your account to the address that received this code',
  body: codeAnswerSchema,
  response: userSchema,
});

export const houseAtStakeSchema = z.object({
  houseId: idField,
  name: z.string(),
  currency: z.string(),
  netMinor: z.int(),
  /** Nobody else there has an account, so the house goes too. */
  willBeDeleted: z.boolean(),
});
export type HouseAtStake = z.infer<typeof houseAtStakeSchema>;

export const previewDeletion = defineEndpoint({
  ...me,
  method: 'get',
  path: '/me/deletion-preview',
  summary: 'See your balances, and the houses that deleting your account would delete',
  response: z.object({ houses: z.array(houseAtStakeSchema) }),
});

export const deleteMe = defineEndpoint({
  ...me,
  method: 'delete',
  path: '/me',
  summary: 'Delete your account and personal data',
  body: proofSchema,
  response: okSchema,
});
