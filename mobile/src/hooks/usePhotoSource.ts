import type { PhotoSize } from '@evenhouse/core/contracts/photos';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { serverUrl } from '../api/serverUrl';
import { useSession } from '../stores/session';

/** Turns a `photoUrl` or `avatarUrl` into a source that carries the session's token. */
export function usePhotoSource(
  url: string | null | undefined,
  size: PhotoSize,
): ImageSource | null {
  const token = useSession((session) => session.token);
  // In a browser, expo-image downloads again whenever it is given a new source object.
  return useMemo(() => {
    if (!url || !token) return null;
    return {
      uri: `${serverUrl}${url}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [url, size, token]);
}
