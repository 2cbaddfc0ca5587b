import { reviewReason } from '@evenhouse/core/bills/ownSplit';
import type { Bill } from '@evenhouse/core/contracts/bills';
import type { SplitInput } from '@evenhouse/core/contracts/expenses';
import { toAmountText } from '@evenhouse/core/money/formatMoney';
import { parseAmount } from '@evenhouse/core/money/parseAmount';
import type { Share } from '@evenhouse/core/money/split';
import { useState } from 'react';
import type { InputTools } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { currentLocale } from '../../locales';
import { draftOf, EVERYONE_EQUALLY, resolveSplit, type SplitDraft } from '../expenses/splitDraft';

export interface SplitValues {
  amountMinor: string;
  ownSplit: SplitDraft;
}

interface BillSplit {
  initial: SplitValues;
  /** Someone has moved in or out since the bill's own split was set. */
  peopleChanged: boolean;
  /** Empty while the amount or the split is not valid. */
  preview: (values: SplitValues) => Share[];
  read: (
    values: SplitValues,
    tools: InputTools<SplitValues>,
  ) => { amountMinor: number; ownSplit: SplitInput | null };
}

/** The amount and split fields that the editor and the payment form have in common. */
export function useBillSplit(bill?: Bill): BillSplit {
  const {
    house: { currency },
    activeMembers: people,
  } = useHouse();
  const [initial] = useState(() => ({
    amountMinor: bill ? toAmountText(bill.amountMinor, currency, currentLocale()) : '',
    ownSplit: bill?.ownSplit ? draftOf(bill.ownSplit, currency) : EVERYONE_EQUALLY,
  }));
  const activeIds = people.map(({ userId }) => userId);

  return {
    initial,
    peopleChanged:
      !!bill && reviewReason(bill.ownSplit, bill.amountMinor, activeIds) === 'bill_people_changed',
    preview(values) {
      const amount = parseAmount(values.amountMinor, { currency, locale: currentLocale() });
      if (!amount.ok) return [];
      return resolveSplit(values.ownSplit, { amountMinor: amount.minor, currency, people }).shares;
    },
    read(values, { readAmount, reject }) {
      const amountMinor = readAmount('amountMinor', currency);
      // Null lets the server count in someone who has joined this very moment.
      if (values.ownSplit === EVERYONE_EQUALLY) return { amountMinor, ownSplit: null };
      const { input, problem } = resolveSplit(values.ownSplit, { amountMinor, currency, people });
      if (problem) reject('ownSplit', problem);
      return { amountMinor, ownSplit: input };
    },
  };
}
