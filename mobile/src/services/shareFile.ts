import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './sharedFile';

/** Writes the file to the cache and opens the system's share sheet. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // A house's name may be part of the file's, and may hold anything.
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
