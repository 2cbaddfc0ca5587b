import * as z from '@evenhouse/core/zod';
import { byteLength } from '../text/byteLength';
import { defineEndpoint } from './endpoint';
import { emailField, idField, okSchema } from './fields';
import { displayNameField, userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_MINUTES = 10;

// bcrypt ignores whatever follows, so a longer password would be weaker than it looks.
const MAX_PASSWORD_BYTES = 72;

export const passwordField = z
  .string()
  .min(1)
  .refine((password) => byteLength(password) <= MAX_PASSWORD_BYTES, 'password_too_long');
export const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH);

export const codeField = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'code_incomplete');

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** Names the request that a mailed code belongs to; the code works for no other. */
export const challengeSchema = z.object({ challengeId: idField });
export type Challenge = z.infer<typeof challengeSchema>;

export const codeAnswerSchema = challengeSchema.extend({ code: codeField });
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const signUp = defineEndpoint({
  method: 'post',
  path: '/auth/sign-up',
  summary: 'Mail a code that creates an account. A known address gets the same answer.',
  access: 'public',
  resource: 'auth',
  body: z.object({ email: emailField, password: newPasswordField, displayName: displayNameField }),
  response: challengeSchema,
});

export const verifyCode = defineEndpoint({
  method: 'post',
  path: '/auth/verify',
  summary: 'Finish a sign-up or a first social sign-in with its mailed code',
  access: 'public',
  resource: 'auth',
  body: codeAnswerSchema,
  response: sessionSchema,
});

export const signIn = defineEndpoint({
  method: 'post',
  path: '/auth/sign-in',
  summary: 'Sign in with e-mail and password',
  access: 'public',
  resource: 'auth',
  body: z.object({ email: emailField, password: passwordField }),
  response: sessionSchema,
});

export const requestReset = defineEndpoint({
  method: 'post',
  path: '/auth/forgot-password',
  summary: 'Mail a code that resets a password. An unknown address gets the same answer.',
  access: 'public',
  resource: 'auth',
  body: z.object({ email: emailField }),
  response: challengeSchema,
});

export const resetPassword = defineEndpoint({
  method: 'post',
  path: '/auth/reset-password',
  summary: 'Set a new password with its mailed code, and end every earlier session',
  access: 'public',
  resource: 'auth',
  body: codeAnswerSchema.extend({ password: newPasswordField }),
  response: sessionSchema,
});

export const signOut = defineEndpoint({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'user',
  resource: 'auth',
  response: okSchema,
});

export const signOutEverywhere = defineEndpoint({
  method: 'post',
  path: '/auth/sign-out-everywhere',
  summary: 'End every session of this account',
  access: 'user',
  resource: 'auth',
  response: okSchema,
});
