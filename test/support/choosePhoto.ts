import type { Page } from '@playwright/test';
import sharp from 'sharp';

/** Picks a file from the open photo sheet: by default, a photo larger than the app sends. */
export async function choosePhoto(page: Page, contents?: Buffer): Promise<void> {
  const create = { width: 2400, height: 1800, channels: 3, background: 'teal' } as const;
  const buffer = contents ?? (await sharp({ create }).jpeg().toBuffer());
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await opening).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
