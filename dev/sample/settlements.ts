import { saveOwnPaymentDetails } from '@evenhouse/core/contracts/paymentDetails';
import { planTransfers } from '@evenhouse/core/ledger/transfers';
import { expenseDeltas } from '@evenhouse/core/money/expenseEffect';
import { walkLedger, type LedgerLine } from '../../backend/src/models/ledgerLines';
import { settle } from '../../backend/test/support/settlements';
import type { Sample } from './sample';

const SETTLED_DAYS_AGO = [150, 85, 20];

/** The flat squares up every couple of months, so only the last weeks are still open. */
export async function addSettlements({ app, house, people, rewind }: Sample): Promise<void> {
  const { maya, jonas, priya } = people;
  await maya.call(saveOwnPaymentDetails, {
    body: { iban: 'DE89 3704 0044 0532 0130 00', accountHolder: maya.name },
  });
  await jonas.call(saveOwnPaymentDetails, { body: { note: 'Cash in the biscuit tin is fine' } });
  await priya.call(saveOwnPaymentDetails, { body: { iban: 'NL91 ABNA 0417 1643 00' } });

  for (const daysAgo of SETTLED_DAYS_AGO) {
    const date = rewind(daysAgo, '20:30');
    const lines: LedgerLine[] = [];
    for await (const part of walkLedger(app.db, house.id)) lines.push(...part);
    const nets = [...expenseDeltas(lines.filter((line) => line.date <= date))].map(
      ([userId, netMinor]) => ({ userId, netMinor }),
    );
    for (const { fromUserId, toUserId, amountMinor } of planTransfers(nets)) {
      const sender = Object.values(people).find(({ id }) => id === fromUserId) ?? maya;
      await settle(sender, { id: fromUserId }, { id: toUserId }, amountMinor, { date });
    }
  }
}
