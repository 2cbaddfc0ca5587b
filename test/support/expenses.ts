import type { Locator, Page } from '@playwright/test';
import { field } from './controls';

export function balanceCard(page: Page): Locator {
  return page.getByTestId('my-balance');
}

export function expenseRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title} `) });
}

/** Opens the editor from the Expenses tab and fills it in, without saving. */
export async function startExpense(page: Page, amount: string, title: string): Promise<void> {
  await page.getByLabel('Add an expense', { exact: true }).first().click();
  await field(page, 'Amount').fill(amount);
  await field(page, 'Title').fill(title);
}

export async function openSplit(
  page: Page,
  mode: 'Equally' | 'Exact amounts' | 'Shares',
): Promise<Locator> {
  await page.getByRole('button', { name: /^Split:/ }).click();
  await page.getByRole('radio', { name: mode }).click();
  return page.getByRole('dialog');
}
