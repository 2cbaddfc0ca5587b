import { OK } from '@evenhouse/core/contracts/fields';
import {
  createPersonalInvite,
  listInvites,
  mailInvite,
  previewInvite,
  renewInviteCode,
  revokePersonalInvite,
  textInvite,
} from '@evenhouse/core/contracts/invites';
import { openPersonalInvites } from '../models/invites';
import { renewHouseCode } from '../services/inviteCodes';
import {
  issuePersonalInvite,
  sendByMail,
  sendBySms,
  withdrawPersonalInvite,
  wordInvitation,
} from '../services/invites';
import { describeInvite } from '../services/joining';
import { requestLanguage } from '../services/translate';
import { visitorOf } from '../services/visitor';
import { route, type Route } from './route';

export const invitesRouter: Route[] = [
  route(previewInvite, ({ app, req, userId, body }) =>
    describeInvite(app, { ...visitorOf(req), userId }, body.code),
  ),

  route(renewInviteCode, ({ write }) => write(renewHouseCode)),

  route(listInvites, async ({ app, houseId }) => ({
    items: await openPersonalInvites(app.db, houseId, app.clock.now()),
    nextCursor: null,
    canSendSms: app.providers.sms !== undefined,
  })),

  route(createPersonalInvite, ({ write, params }) =>
    write((tx) => issuePersonalInvite(tx, params.userId)),
  ),

  route(revokePersonalInvite, async ({ write, params }) => {
    await write((tx) => withdrawPersonalInvite(tx, params.userId));
    return OK;
  }),

  route(mailInvite, async ({ app, req, write, body }) => {
    const invitation = await write((tx) => wordInvitation(tx, requestLanguage(req), body.userId));
    await sendByMail(app, invitation, body.email);
    return OK;
  }),

  route(textInvite, async ({ app, req, write, body }) => {
    const invitation = await write((tx) => wordInvitation(tx, requestLanguage(req), body.userId));
    await sendBySms(app, invitation, body.phone);
    return OK;
  }),
];
