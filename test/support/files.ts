import type { Page } from '@playwright/test';

export async function chooseCsv(
  page: Page,
  content: string | Buffer,
  button = 'Choose a CSV file',
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (
    await chooser
  ).setFiles({ name: 'old-flat.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
