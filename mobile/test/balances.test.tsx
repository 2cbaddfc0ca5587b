import { randomUUID } from 'node:crypto';
import { getBalances } from '@evenhouse/core/contracts/balances';
import { listPaymentDetails } from '@evenhouse/core/contracts/paymentDetails';
import {
  createSettlement,
  listSettlements,
  type Settlement,
} from '@evenhouse/core/contracts/settlements';
import { sumDeltas } from '@evenhouse/core/ledger/deltas';
import { planTransfers, transferDeltas } from '@evenhouse/core/ledger/transfers';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { fakeHouse } from './fakeApi/house';
import { onePage, serve } from './fakeApi/server';
import { openApp, tap } from './support/openApp';

it('shows how to pay a transfer, and marks it paid', async () => {
  const flat = fakeHouse(['Ana', 'Ben']);
  const [ana, ben] = flat.members.map(({ userId }) => userId);
  const debt = { fromUserId: ana, toUserId: ben, amountMinor: 1250 };
  const paid: Settlement[] = [];
  serve(getBalances, () => {
    const sums = sumDeltas([
      ...transferDeltas(debt, -1),
      ...paid.flatMap((each) => transferDeltas(each)),
    ]);
    const nets = [ana, ben].map((userId) => ({ userId, netMinor: sums.get(userId) ?? 0 }));
    return { nets, transfers: planTransfers(nets), countedClientIds: [] };
  });
  serve(listSettlements, () => onePage(paid));
  serve(listPaymentDetails, () =>
    onePage([{ userId: ben, iban: 'NL91ABNA0417164300', accountHolder: null, note: null }]),
  );
  const recorded = serve(createSettlement, ({ body }) => {
    paid.unshift({
      ...body,
      id: randomUUID(),
      houseId: flat.house.id,
      deleted: false,
      createdBy: ana,
      createdAt: new Date().toISOString(),
    });
    return paid[0];
  });

  await openApp('balances', flat);
  await tap(/^Ana pays Ben/);
  expect(await screen.findByText('NL91 ABNA 0417 1643 00')).toBeOnTheScreen();
  const [, inTheSheet] = screen.getAllByRole('button', { name: 'Mark paid' });
  await fireEventAsync.press(inTheSheet);

  expect(await screen.findByText('Ana paid Ben')).toBeOnTheScreen();
  expect(await screen.findByText('All settled up')).toBeOnTheScreen();
  expect(recorded.mock.calls).toMatchObject([
    [{ body: { ...debt, suggested: true, date: flat.today } }],
  ]);
});
