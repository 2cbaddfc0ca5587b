import type { Locator, Page } from '@playwright/test';
import type { TestUser } from '../../backend/test/support/server';
import { field } from '../support/controls';
import { balanceCard } from '../support/expenses';
import { expect, test } from '../support/journey';

const MOST_STOPS = 40;

/** Whether the focused control has an outline, or is a field whose box has a ring. */
function showsFocus(control: Element): boolean {
  const { outlineStyle, outlineWidth } = getComputedStyle(control);
  if (outlineStyle !== 'none' && outlineWidth !== '0px') return true;
  return control.matches('input') && getComputedStyle(control.parentElement!).boxShadow !== 'none';
}

async function tabTo(control: Locator): Promise<void> {
  await expect(control).toBeVisible();
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect.poll(() => control.evaluate(showsFocus)).toBe(true);
}

async function use(control: Locator, key = 'Enter'): Promise<void> {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(page: Page, label: string, text: string): Promise<void> {
  await tabTo(field(page, label));
  await page.keyboard.type(text);
}

async function expectTrapped(dialog: Locator): Promise<void> {
  const stops = await dialog.locator('button, input, [tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stop = 0; stop <= stops; stop++) {
      await dialog.page().keyboard.press(key);
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
  }
}

test('signs in, splits an expense and settles it by keyboard alone', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben', 'Cleo']);
  const ana = house.members[0] as TestUser;
  const page = await open(null);
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  await type(page, 'E-mail', ana.email);
  await type(page, 'Password', `${ana.password}\n`);
  await use(button(/^Flat 3/));
  await use(button('Add an expense'));
  await type(page, 'Amount', '30');
  await type(page, 'Title', 'Groceries');

  await use(button(/^Split:/));
  await use(page.getByRole('radio', { name: 'Shares' }), 'Space');
  await type(page, 'Shares for Ben', '2');
  await type(page, 'Shares for Cleo', '0');
  await expectTrapped(page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await expect(button(/^Split:/)).toBeFocused();

  await use(button('Save'));
  await expect(balanceCard(page)).toContainText('€20.00');
  await expect(button('Add an expense')).toBeFocused();

  await use(button('Settle up'));
  await use(button(/^Mark paid: Ben/));
  await expect(page.getByText('Nobody owes anything.')).toBeVisible();
});

test('a sheet, a picker and a question each give the focus back', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const page = await open(house.members[0] as TestUser, { house, path: '/todos' });
  const details = page.getByRole('button', { name: 'Add with a person or a date' });
  const assignee = page.getByRole('button', { name: /^Who:/ });

  await use(details);
  await use(assignee);
  await use(page.getByRole('radio', { name: 'Ben' }));
  await expect(assignee).toBeFocused();

  await page.keyboard.press('Escape');
  await expectTrapped(page.getByRole('dialog', { name: /Discard/ }));
  await use(page.getByRole('button', { name: 'Discard' }));
  await expect(details).toBeFocused();
});
