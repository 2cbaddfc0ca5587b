import type { Challenge, CodeAnswer } from '@evenhouse/core/contracts/auth';
import type { BodyInput, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import {
  changePassword,
  confirmEmailChange,
  deleteMe,
  previewDeletion,
  requestEmailChange,
  requestProofCode,
  updateMe,
  type Proof,
} from '@evenhouse/core/contracts/me';
import type { User } from '@evenhouse/core/contracts/user';
import { useApiQuery, type ApiQuery } from '../hooks/useApiQuery';
import { useSession } from '../stores/session';
import type { SentCode } from './authApi';
import { callApi } from './client';

export function rememberUser(user: User): void {
  useSession.getState().setUser(user);
}

export function saveProfile(body: BodyInput<typeof updateMe>): Promise<void> {
  return callApi(updateMe, { body }).then(rememberUser);
}

export function sendProofCode(): Promise<Challenge> {
  return callApi(requestProofCode);
}

export function savePassword(body: BodyInput<typeof changePassword>): Promise<void> {
  return callApi(changePassword, { body }).then(rememberUser);
}

export async function sendNewEmailCode(
  body: BodyInput<typeof requestEmailChange>,
): Promise<SentCode> {
  return { ...(await callApi(requestEmailChange, { body })), email: body.email };
}

export function saveNewEmail(body: CodeAnswer): Promise<void> {
  return callApi(confirmEmailChange, { body }).then(rememberUser);
}

export function useDeletionPreview(): ApiQuery<typeof previewDeletion> {
  return useApiQuery(previewDeletion);
}

export function fetchDeletionPreview(): Promise<ResponseOf<typeof previewDeletion>> {
  return callApi(previewDeletion);
}

export async function deleteAccount(body: Proof): Promise<void> {
  await callApi(deleteMe, { body });
  await useSession.getState().signOut();
}
