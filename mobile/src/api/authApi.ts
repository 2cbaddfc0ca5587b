import {
  requestReset,
  resetPassword,
  signIn,
  signOut,
  signOutEverywhere,
  signUp,
  verifyCode,
  type CodeAnswer,
  type Session,
} from '@evenhouse/core/contracts/auth';
import type { BodyInput } from '@evenhouse/core/contracts/endpoint';
import { finishSocial, listProviders, type Provider } from '@evenhouse/core/contracts/socialSignIn';
import { useApiQuery } from '../hooks/useApiQuery';
import { currentLanguage } from '../locales';
import { useSession } from '../stores/session';
import { callApi } from './client';
import { saveProfile } from './meApi';

/** A request that waits for the code that was mailed to this address. */
export interface SentCode {
  challengeId: string;
  email: string;
}

async function enter(session: Session): Promise<void> {
  await useSession.getState().signIn(session);
  // Mail and push follow the account's language. Failing to set it must not undo the sign-in.
  const language = currentLanguage();
  if (language !== session.user.language) saveProfile({ language }).catch(() => undefined);
}

export async function sendSignUpCode(body: BodyInput<typeof signUp>): Promise<SentCode> {
  return { ...(await callApi(signUp, { body })), email: body.email };
}

export async function sendResetCode(email: string): Promise<SentCode> {
  return { ...(await callApi(requestReset, { body: { email } })), email };
}

export function signInWithCode(body: CodeAnswer): Promise<void> {
  return callApi(verifyCode, { body }).then(enter);
}

export function signInWithPassword(body: BodyInput<typeof signIn>): Promise<void> {
  return callApi(signIn, { body }).then(enter);
}

export function signInWithNewPassword(body: BodyInput<typeof resetPassword>): Promise<void> {
  return callApi(resetPassword, { body }).then(enter);
}

/** Signs in, or answers with the request for a code when the address must be proven first. */
export async function finishSocialSignIn(
  body: BodyInput<typeof finishSocial>,
): Promise<SentCode | null> {
  const answer = await callApi(finishSocial, { body });
  if ('challengeId' in answer) return answer;
  await enter(answer);
  return null;
}

export function useProviders(): Provider[] {
  return useApiQuery(listProviders).data?.items ?? [];
}

/** Works offline too: the token is gone from this device, and its session runs out unused. */
export async function endThisSession(): Promise<void> {
  await callApi(signOut, { timeoutMs: 4000 }).catch(() => undefined);
  await useSession.getState().signOut();
}

export async function endEverySession(): Promise<void> {
  await callApi(signOutEverywhere);
  await useSession.getState().signOut();
}
