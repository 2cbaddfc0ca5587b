import { takeCode } from '../../backend/test/support/mailedCode';
import { field, press } from '../support/controls';
import { balanceCard, startExpense } from '../support/expenses';
import { expect, test } from '../support/journey';

test('three people sign up, share a house, split an expense and settle to zero', async ({
  server,
  open,
}) => {
  async function signUp(name: string) {
    const email = `${name.toLowerCase()}@example.test`;
    const page = await open(null);
    await press(page, 'Create account');
    await field(page, 'Name').fill(name);
    await field(page, 'E-mail').fill(email);
    await field(page, 'Password').fill('a long enough password');
    await press(page, 'Continue');
    await field(page, 'Code').fill(await takeCode(server, email));
    return page;
  }
  const [ana, ben, cleo] = [await signUp('Ana'), await signUp('Ben'), await signUp('Cleo')];

  await ana.getByRole('button', { name: 'Create house' }).click();
  await field(ana, 'House name').fill('Flat 3');
  await press(ana, 'Create house');
  await press(ana, 'House info');
  const code = await ana.getByText(/^[A-Z0-9]{6}$/).innerText();
  await press(ana, 'Back');
  for (const page of [ben, cleo]) {
    await page.getByRole('button', { name: 'Join with code' }).click();
    await field(page, 'Invite code').fill(code);
    await expect(balanceCard(page)).toBeVisible();
  }

  await startExpense(cleo, '30', 'Groceries');
  await press(cleo, 'Save');
  await expect(balanceCard(cleo)).toContainText('£20.00');
  for (const [name, page] of Object.entries({ Ana: ana, Ben: ben })) {
    await expect(balanceCard(page)).toContainText('£10.00');
    await press(page, 'Settle up');
    await press(page, `Mark paid: ${name} pays Cleo £10.00`);
  }
  for (const name of ['Ana', 'Ben', 'Cleo']) {
    await expect(ana.getByRole('button', { name: `${name} is settled up: £0.00` })).toBeVisible();
  }
});
