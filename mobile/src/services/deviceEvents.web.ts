import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows a browser's network and focus by itself, but assumes an online start. */
export function watchDevice(onStorage: (key: string) => void): () => void {
  onlineManager.setOnline(navigator.onLine);
  const listener = ({ key }: StorageEvent): void => onStorage(key ?? '');
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
