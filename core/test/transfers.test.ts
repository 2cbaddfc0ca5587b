import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumDeltas } from '../src/ledger/deltas';
import { sepaQrText } from '../src/ledger/sepaQr';
import { planTransfers, transferDeltas } from '../src/ledger/transfers';

const netsOf = (amounts: number[]) =>
  amounts.map((netMinor, index) => ({ userId: String.fromCharCode(65 + index), netMinor }));
const plan = (...amounts: number[]) =>
  planTransfers(netsOf(amounts)).map((t) => `${t.fromUserId}→${t.toUserId} ${t.amountMinor}`);

test('the largest debtor pays the largest creditor', () => {
  expect(plan(30, -10, -20)).toEqual(['C→A 20', 'B→A 10']);
  expect(plan(100, 90, -50, -60, -80)).toEqual(['E→A 80', 'D→B 60', 'C→B 30', 'C→A 20']);
  expect(plan(0, 0)).toEqual([]);
});

test('ties go by membership order', () => {
  expect(plan(10, 10, -10, -10)).toEqual(['C→A 10', 'D→B 10']);
});

test('at most n−1 transfers, and paying them all settles everyone', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e12, max: 1e12 }), { maxLength: 20 }), (amounts) => {
      const nets = netsOf([...amounts, -amounts.reduce((sum, amount) => sum + amount, 0)]);
      const transfers = planTransfers(nets);
      expect(transfers.length).toBeLessThan(nets.length);
      expect(transfers.every(({ amountMinor }) => amountMinor > 0)).toBe(true);
      const start = nets.map(({ userId, netMinor }) => [userId, netMinor] as const);
      expect(
        sumDeltas([...start, ...transfers.flatMap((transfer) => transferDeltas(transfer))]).size,
      ).toBe(0);
    }),
    { seed: 7, numRuns: 500 },
  );
});

const bankTransfer = {
  name: 'Jörg Müller',
  iban: 'DE89370400440532013000',
  amountMinor: 1250,
  currency: 'EUR',
  reference: 'Flat 3',
};

test('a SEPA code has its eleven lines, whatever the names hold', () => {
  const expected = 'BCD\n002\n1\nSCT\n\nJörg Müller\nDE89370400440532013000\nEUR12.50\n\n\nFlat 3';
  expect(sepaQrText(bankTransfer)).toBe(expected);
  expect(sepaQrText({ ...bankTransfer, name: 'Jörg\nMüller', reference: '🏠 Flat\r\n3' })).toBe(
    expected,
  );
});

test('there is no SEPA code for another currency or an account outside SEPA', () => {
  expect(sepaQrText({ ...bankTransfer, currency: 'USD' })).toBeNull();
  expect(sepaQrText({ ...bankTransfer, iban: 'TR330006100519786457841326' })).toBeNull();
});
