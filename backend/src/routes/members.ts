import { OK } from '@evenhouse/core/contracts/fields';
import {
  addMember,
  changeRole,
  leaveHouse,
  listMembers,
  removeMember,
  renameMember,
} from '@evenhouse/core/contracts/members';
import { membersOf } from '../models/memberships';
import { leave, remove, setRole } from '../services/memberships';
import { addNameOnlyMember, renameNameOnlyMember } from '../services/nameOnlyMembers';
import { requestLanguage } from '../services/translate';
import { route, type Route } from './route';

export const membersRouter: Route[] = [
  route(listMembers, async ({ app, houseId }) => ({
    items: await membersOf(app.db, houseId),
    nextCursor: null,
  })),

  route(addMember, ({ write, body }) =>
    write((tx) => addNameOnlyMember(tx, body.displayName, 'active', body.clientId)),
  ),

  route(renameMember, ({ write, params, body }) =>
    write((tx) => renameNameOnlyMember(tx, params.userId, body.displayName)),
  ),

  route(changeRole, ({ write, params, body }) =>
    write((tx) => setRole(tx, params.userId, body.role)),
  ),

  route(removeMember, async ({ write, params }) => {
    await write((tx) => remove(tx, params.userId));
    return OK;
  }),

  route(leaveHouse, async ({ write, req }) => {
    await write((tx) => leave(tx, requestLanguage(req)));
    return OK;
  }),
];
