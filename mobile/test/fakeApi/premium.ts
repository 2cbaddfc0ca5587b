import { getEntitlement, redeemReceipt } from '@evenhouse/core/contracts/premium';
import { getStats } from '@evenhouse/core/contracts/stats';
import { monthsEndingWith } from '@evenhouse/core/stats/months';
import type { FakeHouse } from './house';
import { Refusal, serve } from './server';

/** Gives premium for the receipt "paid". The house spends 100.00 on rent every month. */
export function fakePremium({ user }: FakeHouse, premium = false) {
  const entitlement = {
    userId: user.id,
    premium,
    expiresAt: null as string | null,
    source: 'store',
  };
  serve(getEntitlement, () => entitlement);
  serve(redeemReceipt, ({ body }) => {
    if (body.receipt !== 'paid') throw new Refusal(400, 'receipt_rejected');
    return Object.assign(entitlement, { premium: true });
  });
  serve(getStats, ({ query }) => {
    const months = monthsEndingWith(query.to, query.months);
    const totals = { totalMinor: 10_000 * months.length, previousMinor: 0 };
    return {
      ...totals,
      months,
      categories: [
        { ...totals, category: 'rent' as const, monthlyMinor: months.map(() => 10_000) },
      ],
      members: [{ userId: user.id, shareMinor: totals.totalMinor }],
    };
  });
  return entitlement;
}
