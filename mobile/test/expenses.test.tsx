import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeExpenses } from './fakeApi/expenses';
import { fakeHouse } from './fakeApi/house';
import { Refusal, setOnline } from './fakeApi/server';
import { openApp, tap, type } from './support/openApp';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

async function startExpense(amount: string, title: string) {
  const flat = fakeHouse();
  const ledger = fakeExpenses(flat);
  await openApp('expenses', flat);
  await screen.findByText('You are all settled up');
  await tap('Add an expense');
  await type('Amount', amount);
  await type('Title', title);
  return ledger;
}

const expectBalance = (text: RegExp) =>
  waitFor(() => expect(screen.getByTestId('my-balance')).toHaveTextContent(text));

it('counts an expense saved offline at once, and once only when it is sent', async () => {
  const ledger = await startExpense('10,00', 'Pizza');
  await act(async () => setOnline(false));
  await tap('Save');
  await expectBalance(/You are owed€6\.66/);
  expect(ledger.stored).toEqual([]);

  await act(async () => setOnline(true));
  await waitFor(() => expect(ledger.stored).toMatchObject([{ title: 'Pizza', amountMinor: 1000 }]));
  await expectBalance(/You are owed€6\.66/);
  expect(screen.getAllByText('you lent €6.66')).toHaveLength(1);
});

it('says why an amount or an exact split cannot be saved', async () => {
  const ledger = await startExpense('12abc', 'Taxi');
  await tap('Save');
  await screen.findByText(/Use only digits/);

  await type('Amount', '20');
  await tap(/^Split:/);
  await tap('Exact amounts', 'radio');
  await type('Amount for Ana', '5');
  await type('Amount for Ben', '5');
  await tap('Done');
  await tap('Save');
  await screen.findByText('The shares must add up to the amount. €10.00 left to assign.');
  expect(ledger.create).not.toHaveBeenCalled();
});

it('keeps a refused expense out of the balance until it is discarded', async () => {
  const ledger = await startExpense('9', 'Soap');
  ledger.create.mockImplementation(() => {
    throw new Refusal(400, 'expense_names_former_member');
  });
  await tap('Save');
  await screen.findByText(/no longer in the house/);
  await expectBalance(/settled up/);
  await tap('Discard');
  await waitFor(() => expect(screen.queryByText('Soap')).toBeNull());
});

it('undoes a deletion from its toast', async () => {
  const flat = fakeHouse();
  fakeExpenses(flat).add({
    clientId: randomUUID(),
    title: 'Kettle',
    amountMinor: 3000,
    payerId: flat.user.id,
    date: flat.today,
    category: 'household',
    splitMode: 'equal',
    shares: flat.members,
  });
  await openApp('expenses', flat);
  await tap(/Kettle/);
  await tap(/Delete expense/);
  await expectBalance(/settled up/);
  await tap('Undo');
  await expectBalance(/You are owed€20\.00/);
});
