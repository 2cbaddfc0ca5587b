import type { Challenge, CodeAnswer } from '@evenhouse/core/contracts/auth';
import type { Proof } from '@evenhouse/core/contracts/me';
import type { User } from '@evenhouse/core/contracts/user';
import type { App } from '../app';
import { AppError } from '../appError';
import { findHousemates } from '../models/accountHouses';
import { deleteChallengesOf } from '../models/challenges';
import {
  findCredentials,
  findCredentialsByEmail,
  lockCredentials,
  updateUser,
} from '../models/users';
import { resetAllowance, spendAllowance, type Allowance } from './allowance';
import { replacePassword } from './auth';
import { mailCode, redeemCode } from './mailedCodes';
import { passwordMatches } from './passwords';
import { ofLiveAccount, type SessionClaims } from './sessions';
import { translator } from './translate';
import type { Visitor } from './visitor';

// Per session, so that a stolen one cannot use up the owner's tries.
const PASSWORD_PROOFS: Allowance = { name: 'proof', limit: 10, windowSeconds: 15 * 60 };

export async function mailProofCode(
  app: App,
  visitor: Visitor,
  userId: string,
): Promise<Challenge> {
  const { email } = ofLiveAccount(await findCredentials(app.db, userId));
  return mailCode(app, visitor, { purpose: 'proof', email, userId });
}

/** An unlocked phone is not enough to take over an account or delete it. */
export async function requireProof(
  app: App,
  { userId, sessionId }: SessionClaims,
  { password, challengeId, code }: Proof,
): Promise<void> {
  const { passwordHash } = ofLiveAccount(await findCredentials(app.db, userId));
  if (!passwordHash) {
    if (!challengeId || !code) throw new AppError(400, 'code_incomplete').onField('code');
    return redeemCode(app, { challengeId, code }, { purposes: ['proof'], userId }, async () => {});
  }
  if (!password) throw new AppError(400, 'required').onField('password');
  await spendAllowance(app, PASSWORD_PROOFS, sessionId);
  if (!(await passwordMatches(password, passwordHash))) {
    throw new AppError(403, 'wrong_password').onField('password');
  }
  await resetAllowance(app, PASSWORD_PROOFS, sessionId);
}

/** Tells the user's other devices and their housemates of a new name or avatar. */
export async function announceProfile(app: App, userId: string): Promise<void> {
  app.realtime.userChanged([userId], ['me']);
  for (const { houseId, members } of await findHousemates(app.db, userId)) {
    app.realtime.houseChanged(houseId, members, ['members']);
  }
}

export async function setPassword(
  app: App,
  { userId, sessionId }: SessionClaims,
  password: string,
): Promise<User> {
  const { user, endedSessionIds } = await app.db.transaction((db) =>
    replacePassword(db, userId, password, sessionId),
  );
  app.realtime.sessionsEnded(endedSessionIds);
  return user;
}

export async function startEmailChange(
  app: App,
  visitor: Visitor,
  userId: string,
  email: string,
): Promise<Challenge> {
  const owner = await findCredentialsByEmail(app.db, email);
  if (owner?.id === userId) throw new AppError(400, 'email_unchanged').onField('email');
  return mailCode(app, visitor, {
    purpose: 'new_email',
    email,
    userId,
    refusal: owner && 'addressTaken',
  });
}

export async function finishEmailChange(
  app: App,
  userId: string,
  answer: CodeAnswer,
): Promise<User> {
  const { before, user } = await redeemCode(
    app,
    answer,
    { purposes: ['new_email'], userId },
    async (db, { email }) => {
      const before = ofLiveAccount(await lockCredentials(db, userId));
      if (await findCredentialsByEmail(db, email)) throw new AppError(409, 'email_taken');
      await deleteChallengesOf(db, before);
      return { before, user: ofLiveAccount(await updateUser(db, userId, { email })) };
    },
  );
  app.realtime.userChanged([userId], ['me']);

  const t = translator(user.language);
  const text = t('mail.addressChanged.body', { email: user.email });
  await app.mailer
    .send({ to: before.email, subject: t('mail.addressChanged.subject'), text })
    .catch(() => app.log.warn('the notice of a changed address could not be mailed'));
  return user;
}
