import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { CODE_MINUTES, type Challenge, type CodeAnswer } from '@evenhouse/core/contracts/auth';
import { addMinutes } from 'date-fns/addMinutes';
import type { App } from '../app';
import { AppError } from '../appError';
import type { Db } from '../config/database';
import type { Mail } from '../config/mail';
import {
  deleteChallenge,
  insertChallenge,
  takeTry,
  type ChallengeRow,
  type Newcomer,
  type Purpose,
} from '../models/challenges';
import { spendAllowance, type Allowance } from './allowance';
import { sendOrRefuse } from './sendOrRefuse';
import { translator } from './translate';
import type { Visitor } from './visitor';

const MAX_TRIES = 5;
const MAILS_TO_ADDRESS: Allowance = { name: 'codes', limit: 10, windowSeconds: 3600 };
// Loose, because a whole dormitory may sign up from one IP address on moving-in day.
const MAILS_FROM_IP: Allowance = { name: 'codes-ip', limit: 300, windowSeconds: 3600 };

interface CodeRequest {
  purpose: Purpose;
  email: string;
  userId?: string;
  newcomer?: Newcomer;
  providerName?: string;
  /** Mails this explanation and no code. The caller cannot tell; only the address's owner can. */
  refusal?: 'addressTaken' | 'addressUnknown';
}

// Keyed, since a plain hash of six digits could be reversed from a copy of the database.
function hashCode(app: App, { challengeId, code }: CodeAnswer): string {
  return createHmac('sha256', app.secretKey)
    .update(`code:${challengeId}:${code}`)
    .digest('base64url');
}

function composeMail(request: CodeRequest, code: string, visitor: Visitor): Mail {
  const { email: to, purpose, refusal, providerName: provider = '' } = request;
  const t = translator(visitor.language);
  if (refusal)
    return { to, subject: t(`mail.${refusal}.subject`), text: t(`mail.${refusal}.body`) };
  const paragraphs = [
    t(`mail.code.${purpose}`, { provider }),
    code,
    t('mail.code.footer', { minutes: CODE_MINUTES }),
  ];
  return { to, subject: t('mail.code.subject', { code }), text: paragraphs.join('\n\n') };
}

/** Sends at once rather than through the job queue, where the code would be stored as it is. */
export async function mailCode(
  app: App,
  visitor: Visitor,
  request: CodeRequest,
): Promise<Challenge> {
  const { purpose, email, userId = null, newcomer = null, refusal } = request;
  await spendAllowance(app, MAILS_TO_ADDRESS, email, purpose, visitor.ip);
  await spendAllowance(app, MAILS_FROM_IP, visitor.ip);

  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = refusal ? null : hashCode(app, { challengeId: id, code });
  const expiresAt = addMinutes(app.clock.now(), CODE_MINUTES);
  await insertChallenge(app.db, { id, purpose, email, userId, codeHash, newcomer }, expiresAt);
  await sendOrRefuse(app, 'mail_unavailable', () =>
    app.mailer.send(composeMail(request, code, visitor)),
  );
  return { challengeId: id };
}

/** Runs `work` if the code is right. The code is used up only if the work commits. */
export async function redeemCode<Result>(
  app: App,
  answer: CodeAnswer,
  expected: { purposes: Purpose[]; userId?: string },
  work: (db: Db, challenge: ChallengeRow) => Promise<Result>,
): Promise<Result> {
  const usedUp = new AppError(400, 'code_used_up').onField('code');
  const challenge = await takeTry(app.db, answer.challengeId, MAX_TRIES, app.clock.now());
  if (!challenge || !expected.purposes.includes(challenge.purpose)) throw usedUp;
  if (expected.userId && expected.userId !== challenge.userId) throw usedUp;
  if (challenge.codeHash !== hashCode(app, answer)) {
    throw challenge.tries < MAX_TRIES ? new AppError(400, 'wrong_code').onField('code') : usedUp;
  }
  return app.db.transaction(async (db) => {
    if (!(await deleteChallenge(db, challenge.id))) throw usedUp;
    return work(db, challenge);
  });
}
