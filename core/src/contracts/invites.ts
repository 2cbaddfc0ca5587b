import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { emailField, idField, instantField, okSchema, pageOf, textField } from './fields';
import { houseSchema } from './house';

export const INVITE_DAYS = 7;

/** The web app's address for a house code or a personal code. */
export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join/${code}`;
}

export const inviteCodeBody = z.object({
  code: textField(1, 60).transform((code) => code.replace(/[\s-]/g, '').toUpperCase()),
});

/** Lets one person take a name-only member's place, once. */
export const personalInviteSchema = z.object({
  userId: idField,
  code: z.string(),
  expiresAt: instantField,
});
export type PersonalInvite = z.infer<typeof personalInviteSchema>;

export const invitePreviewSchema = z.object({
  houseName: z.string(),
  currency: z.string(),
  alreadyMember: z.boolean(),
  /** The place that a personal code claims. */
  place: z.object({ displayName: z.string(), netMinor: z.int() }).nullable(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

const phoneField = z
  .string()
  .max(40)
  .transform((typed) => typed.replace(/[\s().\p{Cf}-]/gu, '').replace(/^00/, '+'))
  .refine((number) => /^\+[1-9]\d{6,14}$/.test(number), 'invalid_phone');

export const previewInvite = defineEndpoint({
  method: 'post',
  path: '/invites/preview',
  summary: 'See where a code leads before joining with it',
  access: 'user',
  resource: 'invites',
  body: inviteCodeBody,
  response: invitePreviewSchema,
});

const byAdmin = { access: 'admin', resource: 'invites' } as const;

export const renewInviteCode = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/invite-code',
  summary: 'Replace the house’s code with a new one',
  access: 'admin',
  resource: 'house',
  response: houseSchema,
});

export const listInvites = defineEndpoint({
  ...byAdmin,
  method: 'get',
  path: '/houses/:houseId/invites',
  summary: 'The open personal invites, and whether this server can send an SMS',
  response: pageOf(personalInviteSchema).extend({ canSendSms: z.boolean() }),
});

export const createPersonalInvite = defineEndpoint({
  ...byAdmin,
  method: 'post',
  path: '/houses/:houseId/members/:userId/invite',
  summary: 'Make a personal invite for a name-only member, replacing any earlier one',
  response: personalInviteSchema,
});

export const revokePersonalInvite = defineEndpoint({
  ...byAdmin,
  method: 'delete',
  path: '/houses/:houseId/members/:userId/invite',
  summary: 'Withdraw a personal invite',
  response: okSchema,
});

/** With `userId`, that member's personal invite is sent in place of the house's code. */
const forPlace = z.object({ userId: idField.optional() });

export const mailInvite = defineEndpoint({
  ...byAdmin,
  method: 'post',
  path: '/houses/:houseId/invites/email',
  summary: 'Send an invite by e-mail',
  body: forPlace.extend({ email: emailField }),
  response: okSchema,
});

export const textInvite = defineEndpoint({
  ...byAdmin,
  method: 'post',
  path: '/houses/:houseId/invites/sms',
  summary: 'Send an invite by SMS, on a server that can',
  body: forPlace.extend({ phone: phoneField }),
  response: okSchema,
});
