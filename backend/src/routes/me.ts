import { OK } from '@evenhouse/core/contracts/fields';
import {
  changePassword,
  confirmEmailChange,
  deleteMe,
  getMe,
  previewDeletion,
  requestEmailChange,
  requestProofCode,
  updateMe,
} from '@evenhouse/core/contracts/me';
import { findHousesAtStake } from '../models/accountHouses';
import { findUser, updateUser } from '../models/users';
import {
  announceProfile,
  finishEmailChange,
  mailProofCode,
  requireProof,
  setPassword,
  startEmailChange,
} from '../services/account';
import { deleteAccount } from '../services/deleteAccount';
import { ofLiveAccount } from '../services/sessions';
import { visitorOf } from '../services/visitor';
import { route, type Route } from './route';

export const meRouter: Route[] = [
  route(getMe, async ({ app, userId }) => ofLiveAccount(await findUser(app.db, userId))),

  route(updateMe, async ({ app, userId, body }) => {
    const user = ofLiveAccount(await updateUser(app.db, userId, body));
    if (body.displayName) await announceProfile(app, userId);
    else app.realtime.userChanged([userId], ['me', 'reminders']);
    return user;
  }),

  route(requestProofCode, ({ app, req, userId }) => mailProofCode(app, visitorOf(req), userId)),

  route(changePassword, async ({ app, userId, sessionId, body }) => {
    await requireProof(app, { userId, sessionId }, body);
    return setPassword(app, { userId, sessionId }, body.newPassword);
  }),

  route(requestEmailChange, async ({ app, req, userId, sessionId, body }) => {
    await requireProof(app, { userId, sessionId }, body);
    return startEmailChange(app, visitorOf(req), userId, body.email);
  }),

  route(confirmEmailChange, ({ app, userId, body }) => finishEmailChange(app, userId, body)),

  route(previewDeletion, async ({ app, userId }) => ({
    houses: await findHousesAtStake(app.db, userId),
  })),

  route(deleteMe, async ({ app, userId, sessionId, body }) => {
    await requireProof(app, { userId, sessionId }, body);
    await deleteAccount(app, userId);
    return OK;
  }),
];
