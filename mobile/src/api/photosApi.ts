import { removeAvatar, setAvatar, uploadPhoto } from '@evenhouse/core/contracts/photos';
import { callApi } from './client';
import { rememberUser } from './meApi';

export interface PhotoTransfer {
  body: Uint8Array;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

export async function uploadHousePhoto(houseId: string, transfer: PhotoTransfer): Promise<string> {
  return (await callApi(uploadPhoto, { ...transfer, params: { houseId } })).photoUrl;
}

export function uploadAvatar(transfer: PhotoTransfer): Promise<void> {
  return callApi(setAvatar, transfer).then(rememberUser);
}

export function deleteAvatar(): Promise<void> {
  return callApi(removeAvatar).then(rememberUser);
}
