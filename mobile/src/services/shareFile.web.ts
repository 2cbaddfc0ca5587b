import { browserShare } from './browserShare';
import type { SharedFile } from './sharedFile';

const DOWNLOAD_START_MS = 60_000;

/** Shares, or downloads in a browser that cannot. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File([content], name, { type: mimeType });
  if (await browserShare({ files: [file] })) return;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
