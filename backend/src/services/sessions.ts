import type { Session } from '@evenhouse/core/contracts/auth';
import jwt from 'jsonwebtoken';
import type { App } from '../app';
import { AppError } from '../appError';
import type { Db } from '../config/database';
import { extendSession, findSession, insertSession, type SessionRow } from '../models/sessions';
import { findUser } from '../models/users';

const DAY_MS = 86_400_000;
const LIFETIME_MS = 60 * DAY_MS;
const AUDIENCE = 'evenhouse-session';

type SessionApp = Pick<App, 'db' | 'clock' | 'secretKey'>;

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

/** Answers with the bearer token. Its expiry is in the database, so it renews and can be revoked. */
export async function openSession(
  app: SessionApp,
  userId: string,
  db: Db = app.db,
): Promise<string> {
  const now = app.clock.now();
  const sessionId = await insertSession(db, userId, now, new Date(now.getTime() + LIFETIME_MS));
  return jwt.sign({}, app.secretKey, { subject: userId, jwtid: sessionId, audience: AUDIENCE });
}

/** Checks the signature only; `confirmSession` asks the database. */
export function readToken(app: SessionApp, token: string): SessionClaims {
  try {
    const claims = jwt.verify(token, app.secretKey, { algorithms: ['HS256'], audience: AUDIENCE });
    const { sub, jti } = claims as { sub: string; jti: string };
    return { userId: sub, sessionId: jti };
  } catch {
    throw new AppError(401, 'unauthenticated');
  }
}

export async function confirmSession(
  app: SessionApp,
  sessionId: string,
  houseId: string | null = null,
): Promise<SessionRow> {
  const now = app.clock.now().getTime();
  const session = await findSession(app.db, sessionId, houseId);
  const remainingMs = session ? Date.parse(session.expiresAt) - now : 0;
  if (!session || remainingMs <= 0) throw new AppError(401, 'unauthenticated');
  if (remainingMs < LIFETIME_MS - DAY_MS)
    await extendSession(app.db, sessionId, new Date(now + LIFETIME_MS));
  return session;
}

/** An account can be deleted while one of its requests is under way. */
export function ofLiveAccount<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new AppError(401, 'unauthenticated');
  return value;
}

/** The answer to every way of signing in. */
export async function signInAs(app: SessionApp, userId: string, db: Db = app.db): Promise<Session> {
  const user = ofLiveAccount(await findUser(db, userId));
  return { token: await openSession(app, userId, db), user };
}
