import { MAX_IMPORT_BYTES } from '@evenhouse/core/contracts/imports';
import { getDocumentAsync } from 'expo-document-picker';
import { ApiError, newClientId } from '../../api/client';
import { t } from '../../locales';
import { readPickedFile } from '../../services/readPickedFile';

export interface PickedFile {
  /** Also the import's `clientId`. */
  id: string;
  name: string;
  bytes: ArrayBuffer;
}

export async function pickLedgerFile(): Promise<PickedFile | null> {
  // Any type: phones file a CSV under several, and the server says so if it is something else.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_IMPORT_BYTES)
    throw new ApiError(413, { code: 'too_large', message: t('imports.tooLarge') });
  return { id: newClientId(), name: asset.name, bytes: await readPickedFile(asset) };
}
