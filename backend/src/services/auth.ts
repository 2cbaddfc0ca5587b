import type { Challenge, CodeAnswer, Session } from '@evenhouse/core/contracts/auth';
import type { User } from '@evenhouse/core/contracts/user';
import type { App } from '../app';
import { AppError } from '../appError';
import type { Db } from '../config/database';
import { deleteChallengesOf, type Newcomer } from '../models/challenges';
import { insertIdentity } from '../models/identities';
import { deleteSessionsOf } from '../models/sessions';
import { findCredentialsByEmail, insertUser, lockCredentials, updateUser } from '../models/users';
import { resetAllowance, spendAllowance, type Allowance } from './allowance';
import { mailCode, redeemCode } from './mailedCodes';
import { hashPassword, passwordMatches } from './passwords';
import { ofLiveAccount, signInAs } from './sessions';
import type { Visitor } from './visitor';

// Counted per address and IP together, so that guesses from elsewhere lock nobody out.
const SIGN_INS: Allowance = { name: 'sign-in', limit: 10, windowSeconds: 15 * 60 };
const SIGN_INS_FROM_IP: Allowance = { name: 'sign-in-ip', limit: 1000, windowSeconds: 3600 };

interface Login {
  email: string;
  password: string;
}

export async function startSignUp(
  app: App,
  visitor: Visitor,
  { email, password, displayName }: Login & { displayName: string },
): Promise<Challenge> {
  const newcomer = {
    displayName,
    language: visitor.language,
    passwordHash: await hashPassword(password),
  };
  const refusal = (await findCredentialsByEmail(app.db, email)) && 'addressTaken';
  return mailCode(app, visitor, { purpose: 'sign_up', email, newcomer, refusal });
}

export async function createAccount(
  app: App,
  db: Db,
  email: string,
  newcomer: Newcomer,
): Promise<Session> {
  const user = await insertUser(db, { ...newcomer, email }, app.clock.now());
  if (!user) throw new AppError(409, 'email_taken');
  if (newcomer.identity) await insertIdentity(db, user.id, newcomer.identity);
  return signInAs(app, user.id, db);
}

/** The code proves the address, and with it any account that the address already has. */
export function finishSignUp(app: App, answer: CodeAnswer): Promise<Session> {
  return redeemCode(
    app,
    answer,
    { purposes: ['sign_up', 'social'] },
    async (db, { email, newcomer }) => {
      if (!newcomer) throw new Error('A sign-up challenge has no account to create');
      const existing = await findCredentialsByEmail(db, email);
      if (!existing || !newcomer.identity) return createAccount(app, db, email, newcomer);
      await insertIdentity(db, existing.id, newcomer.identity);
      return signInAs(app, existing.id, db);
    },
  );
}

export async function signInWithPassword(
  app: App,
  visitor: Visitor,
  { email, password }: Login,
): Promise<Session> {
  await spendAllowance(app, SIGN_INS, email, visitor.ip);
  await spendAllowance(app, SIGN_INS_FROM_IP, visitor.ip);
  const refusal = new AppError(401, 'wrong_credentials');
  const account = await findCredentialsByEmail(app.db, email);
  if (!(await passwordMatches(password, account?.passwordHash)) || !account) throw refusal;
  await resetAllowance(app, SIGN_INS, email, visitor.ip);
  return app.db.transaction(async (db) => {
    // A reset that landed during the slow comparison must not be outlived by this session.
    if ((await lockCredentials(db, account.id))?.passwordHash !== account.passwordHash)
      throw refusal;
    return signInAs(app, account.id, db);
  });
}

export async function startReset(app: App, visitor: Visitor, email: string): Promise<Challenge> {
  const account = await findCredentialsByEmail(app.db, email);
  const refusal = account ? undefined : 'addressUnknown';
  return mailCode(app, visitor, { purpose: 'reset', email, userId: account?.id, refusal });
}

/** A new password ends whatever the old one began: sessions, and codes not yet used. */
export async function replacePassword(
  db: Db,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<{ user: User; endedSessionIds: string[] }> {
  const passwordHash = await hashPassword(password);
  const user = ofLiveAccount(await updateUser(db, userId, { passwordHash }));
  await deleteChallengesOf(db, user);
  return { user, endedSessionIds: await deleteSessionsOf(db, userId, keptSessionId) };
}

export async function finishReset(
  app: App,
  answer: CodeAnswer,
  password: string,
): Promise<Session> {
  const { session, endedSessionIds } = await redeemCode(
    app,
    answer,
    { purposes: ['reset'] },
    async (db, challenge) => {
      const userId = ofLiveAccount(challenge.userId);
      const replaced = await replacePassword(db, userId, password);
      return { ...replaced, session: await signInAs(app, userId, db) };
    },
  );
  app.realtime.sessionsEnded(endedSessionIds);
  await resetAllowance(app, SIGN_INS, session.user.email);
  return session;
}
