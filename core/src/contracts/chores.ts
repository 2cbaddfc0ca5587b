import * as z from '@evenhouse/core/zod';
import { FREQUENCIES } from '../chores/schedule';
import { defineEndpoint } from './endpoint';
import {
  dayField,
  idField,
  instantField,
  okSchema,
  optionalTextField,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from './fields';
import { MAX_ACTIVE_MEMBERS } from './member';

export const MAX_CHORES = 100;
export const MAX_CHORE_NAME = 60;
export const MAX_CHORE_DESCRIPTION = 300;

export const completionSchema = z.object({
  id: idField,
  choreId: idField,
  /** Who did it. */
  userId: idField,
  /** Whose turn it was. */
  assigneeId: idField.nullable(),
  dueDate: dayField,
  doneAt: instantField,
});
export type ChoreCompletion = z.infer<typeof completionSchema>;

export const choreSchema = z.object({
  id: idField,
  houseId: idField,
  name: z.string(),
  description: z.string().nullable(),
  frequency: z.enum(FREQUENCIES),
  startDate: dayField,
  anchorDay: z.int(),
  rotation: z.array(idField),
  skipped: z.array(idField),
  /** The seat in `rotation` whose turn it is, once members who are away are passed over. */
  currentIndex: z.int(),
  /** Set while someone else does this seat's turn. */
  handedToId: idField.nullable(),
  assigneeId: idField.nullable(),
  // A series may step past the last day that can be typed.
  nextDue: z.iso.date(),
  active: z.boolean(),
  lastCompletion: completionSchema.nullable(),
  version: versionField,
});
export type Chore = z.infer<typeof choreSchema>;

const memberList = z
  .array(idField)
  .max(MAX_ACTIVE_MEMBERS)
  .refine((userIds) => new Set(userIds).size === userIds.length, 'chore_repeated_member');

export const choreDetailsSchema = z.object({
  name: textField(1, MAX_CHORE_NAME),
  description: optionalTextField(MAX_CHORE_DESCRIPTION),
  frequency: z.enum(FREQUENCIES),
  startDate: dayField,
  rotation: memberList.refine((userIds) => userIds.length > 0, 'chore_needs_someone'),
  skipped: memberList.default([]),
  active: z.boolean().optional(),
  /** Points the wheel at this seat. Left out, the turn stays with its member. */
  currentIndex: z.int().min(0).optional(),
});
export type ChoreDetails = z.output<typeof choreDetailsSchema>;

/** Names the turn that the caller saw, so that a late or repeated tap cannot act on the next. */
const turnSchema = z.object({ dueDate: dayField });

export const listChores = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/chores',
  summary: 'List every chore of a house',
  access: 'member',
  resource: 'chores',
  response: pageOf(choreSchema),
});

export const createChore = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/chores',
  summary: 'Add a chore',
  access: 'admin',
  resource: 'chores',
  body: choreDetailsSchema.extend({ clientId: idField }),
  response: choreSchema,
});

export const updateChore = defineEndpoint({
  method: 'put',
  path: '/houses/:houseId/chores/:id',
  summary: 'Change, pause or resume a chore',
  access: 'admin',
  resource: 'chores',
  body: choreDetailsSchema.extend({ version: versionField }),
  response: choreSchema,
});

export const deleteChore = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId/chores/:id',
  summary: 'Delete a chore',
  access: 'admin',
  resource: 'chores',
  response: okSchema,
});

export const listCompletions = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/chore-completions',
  summary: 'List who did which chore, newest first',
  access: 'member',
  resource: 'chores',
  query: pageQuery.extend({ choreId: idField.optional() }),
  response: pageOf(completionSchema.extend({ choreName: z.string() })),
});
export type NamedCompletion = z.infer<typeof listCompletions.response>['items'][number];

export const completeChore = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/chores/:id/completions',
  summary: 'Mark the turn due on a date as done',
  access: 'member',
  resource: 'chores',
  body: turnSchema,
  response: choreSchema,
});

export const undoCompletion = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId/chores/:id/completions/:completionId',
  summary: 'Undo the latest completion of a chore',
  access: 'member',
  resource: 'chores',
  response: choreSchema,
});

export const catchUpChore = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/chores/:id/catch-up',
  summary: 'Move an overdue turn to the next date of its series',
  access: 'member',
  resource: 'chores',
  body: turnSchema,
  response: choreSchema,
});

export const handOverChore = defineEndpoint({
  method: 'post',
  path: '/houses/:houseId/chores/:id/hand-over',
  summary: 'Give one turn to someone else, keeping the order',
  access: 'member',
  resource: 'chores',
  body: turnSchema.extend({ toUserId: idField }),
  response: choreSchema,
});
