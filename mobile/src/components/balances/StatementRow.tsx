import type { StatementLine } from '@evenhouse/core/contracts/statements';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { Row } from '../ui/Row';
import { toneOf, useSignedMoney } from './netText';

const REASONS = {
  expense: { payerAndSharer: 'paidWithShare', payer: 'paidForOthers', sharer: 'shareOf' },
  refund: { payerAndSharer: 'refundWithShare', payer: 'refundForOthers', sharer: 'refundShareOf' },
} as const;

export function StatementRow({
  line,
  userId,
}: {
  line: StatementLine;
  userId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { money, nameOf } = useHouse();
  const signed = useSignedMoney();
  const day = formatDay(line.date, 'short');
  const payer = nameOf(line.payerId);
  const figures = {
    value: signed(line.changeMinor),
    valueTone: toneOf(line.changeMinor),
    valueCaption: t('balances.statement.running', { amount: signed(line.runningMinor) }),
  };

  if (line.kind === 'payment' || line.kind === 'forgiven') {
    const title = t(line.kind === 'payment' ? 'balances.paid' : 'balances.forgave', {
      from: payer,
      to: nameOf(line.receiverId ?? ''),
    });
    return <Row title={title} subtitle={day} {...figures} />;
  }
  const asPayer = line.shareMinor > 0 ? 'payerAndSharer' : 'payer';
  const reason = REASONS[line.kind][line.payerId === userId ? asPayer : 'sharer'];
  return (
    <Row
      title={line.title ?? ''}
      subtitle={`${day} · ${t(`balances.statement.${reason}`, { payer, amount: money(line.amountMinor), share: money(line.shareMinor) })}`}
      trailing={null}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: line.id })}
      {...figures}
    />
  );
}
