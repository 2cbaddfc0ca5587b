import type { Page } from '@playwright/test';
import { field, press } from './controls';

export async function signInWith(
  page: Page,
  login: { email: string; password: string },
): Promise<void> {
  await field(page, 'E-mail').fill(login.email);
  await field(page, 'Password').fill(login.password);
  await press(page, 'Sign in');
}

/** Signs in through the local OpenID Connect provider's pop-up. */
export async function continueWithLocalId(page: Page, email: string): Promise<void> {
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Local ID' }).click();
  const popup = await opening;
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click();
}
