import { inviteLink, type PersonalInvite } from '@evenhouse/core/contracts/invites';
import type { Language } from '@evenhouse/core/locales/languages';
import type { App } from '../app';
import { AppError } from '../appError';
import { deletePersonalInvite, openPersonalInvites, savePersonalInvite } from '../models/invites';
import { spendAllowance, type Allowance } from './allowance';
import { newInviteCode } from './inviteCodes';
import { nameOnlyMember } from './nameOnlyMembers';
import { sendOrRefuse } from './sendOrRefuse';
import { translator } from './translate';
import type { HouseTx } from './writeHouse';

const FROM_SENDER: Allowance = { name: 'invites-from', limit: 30, windowSeconds: 24 * 3600 };
const TO_RECIPIENT: Allowance = { name: 'invites-to', limit: 3, windowSeconds: 24 * 3600 };

/** An invite worded for sending. Sending waits until the house's lock is released. */
interface Invitation {
  senderId: string;
  subject: string;
  text: string;
  sms: string;
}

export async function issuePersonalInvite(tx: HouseTx, userId: string): Promise<PersonalInvite> {
  nameOnlyMember(tx, userId);
  const invite = await newInviteCode(tx.db, 'personal', tx.now);
  await savePersonalInvite(tx.db, { houseId: tx.house.id, userId }, invite);
  tx.changed('invites');
  return { userId, ...invite };
}

export async function withdrawPersonalInvite(tx: HouseTx, userId: string): Promise<void> {
  await deletePersonalInvite(tx.db, { houseId: tx.house.id, userId });
  tx.changed('invites');
}

export async function wordInvitation(
  tx: HouseTx,
  language: Language,
  placeId?: string,
): Promise<Invitation> {
  const { house, actor } = tx;
  const invite = placeId
    ? (await openPersonalInvites(tx.db, house.id, tx.now)).find(({ userId }) => userId === placeId)
    : { code: house.inviteCode, expiresAt: house.inviteCodeExpiresAt };
  if (!invite || new Date(invite.expiresAt) <= tx.now)
    throw new AppError(409, 'invite_needs_renewal');

  const t = translator(language);
  const moment = { dateStyle: 'long', timeStyle: 'short', timeZone: house.timeZone } as const;
  const params = {
    sender: actor.displayName,
    house: house.name,
    code: invite.code,
    link: inviteLink(tx.app.settings.PUBLIC_URL, invite.code),
    date: new Date(invite.expiresAt).toLocaleString(language, moment),
  };
  return {
    senderId: actor.userId,
    subject: t('mail.invite.subject', params),
    text: t(placeId ? 'mail.invite.personal' : 'mail.invite.house', params),
    sms: t('mail.invite.sms', params),
  };
}

async function countInvite(app: App, { senderId }: Invitation, recipient: string): Promise<void> {
  await spendAllowance(app, TO_RECIPIENT, recipient, senderId);
  await spendAllowance(app, FROM_SENDER, senderId);
}

export async function sendByMail(app: App, invitation: Invitation, to: string): Promise<void> {
  await countInvite(app, invitation, to);
  const { subject, text } = invitation;
  await sendOrRefuse(app, 'mail_unavailable', () => app.mailer.send({ to, subject, text }));
}

export async function sendBySms(app: App, invitation: Invitation, phone: string): Promise<void> {
  const { sms } = app.providers;
  if (!sms) throw new AppError(400, 'sms_not_offered');
  await countInvite(app, invitation, phone);
  await sendOrRefuse(app, 'sms_unavailable', () => sms.send(phone, invitation.sms));
}
