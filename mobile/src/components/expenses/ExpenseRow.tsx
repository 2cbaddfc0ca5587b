import type { ExpenseValues } from '@evenhouse/core/contracts/expenses';
import { effectOn, signOf } from '@evenhouse/core/money/expenseEffect';
import { formatMoney } from '@evenhouse/core/money/formatMoney';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { currentLocale, formatDay, t } from '../../locales';
import { Row } from '../ui/Row';
import { lookOf } from './categories';

type Meaning = 'lent' | 'share' | 'getBack' | 'passOn' | 'onlyYou' | 'notInvolved';

function meaningOf(effect: number, refund: boolean, isPayer: boolean): Meaning {
  if (effect === 0) return isPayer ? 'onlyYou' : 'notInvolved';
  if (refund) return effect > 0 ? 'getBack' : 'passOn';
  return effect > 0 ? 'lent' : 'share';
}

function bylineOf(
  refund: boolean,
  isPayer: boolean,
): 'paid' | 'youPaid' | 'received' | 'youReceived' {
  if (refund) return isPayer ? 'youReceived' : 'received';
  return isPayer ? 'youPaid' : 'paid';
}

interface ExpenseRowProps {
  expense: ExpenseValues;
  /** The house's, unless a queued expense was typed before that changed. */
  currency?: string;
  /** The server refused it, so it moves no balance. */
  refused?: boolean;
  onPress: () => void;
}

export function ExpenseRow({ expense, currency, refused, onPress }: ExpenseRowProps): ReactElement {
  const { house, me, nameOf } = useHouse();
  const money = (minor: number): string =>
    formatMoney(minor, currency ?? house.currency, currentLocale());
  const { refund, payerId } = expense;
  const isPayer = payerId === me.userId;
  const effect = refused ? 0 : effectOn(me.userId, expense);
  const meaning = refused ? 'notCounted' : meaningOf(effect, refund, isPayer);
  return (
    <Row
      {...lookOf(expense)}
      title={expense.title}
      subtitle={t(`expenses.row.${bylineOf(refund, isPayer)}`, {
        date: formatDay(expense.date, 'short'),
        name: nameOf(payerId),
      })}
      value={money(signOf(expense) * expense.amountMinor)}
      valueCaption={t(`expenses.row.${meaning}`, {
        amount: money(Math.abs(effect)),
      })}
      captionTone={effect === 0 ? 'muted' : effect > 0 ? 'brand' : 'danger'}
      trailing={null}
      onPress={onPress}
    />
  );
}
