import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { idField, okSchema, pageOf } from './fields';
import { memberSchema } from './member';
import { displayNameField } from './user';

export const listMembers = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/members',
  summary: 'Every member, former ones too, in membership order',
  access: 'member',
  resource: 'members',
  response: pageOf(memberSchema),
});

export const memberNameSchema = z.object({ displayName: displayNameField });

export const addMember = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/members',
  summary: 'Add someone who has no account yet, by name only',
  access: 'admin',
  resource: 'members',
  body: memberNameSchema.extend({ clientId: idField }),
  response: memberSchema,
});

export const renameMember = defineEndpoint({
  method: 'put',
  path: '/houses/:houseId/members/:userId',
  summary: 'Rename a name-only member',
  access: 'admin',
  resource: 'members',
  body: memberNameSchema,
  response: memberSchema,
});

export const changeRole = defineEndpoint({
  method: 'put',
  path: '/houses/:houseId/members/:userId/role',
  summary: 'Make a member an admin, or an admin a member',
  access: 'admin',
  resource: 'members',
  body: memberSchema.pick({ role: true }),
  response: memberSchema,
});

export const removeMember = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId/members/:userId',
  summary: 'Remove a member, whatever their balance, and make a new invite code',
  access: 'admin',
  resource: 'members',
  response: okSchema,
});

export const leaveHouse = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/leave',
  summary: 'Leave a house. Refused with a balance; the last account deletes the house instead.',
  access: 'member',
  resource: 'houses',
  response: okSchema,
});
