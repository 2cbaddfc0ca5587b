import type { ExpenseValues } from '@evenhouse/core/contracts/expenses';
import { sum } from '@evenhouse/core/money/split';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { Group } from '../ui/Group';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';

function wasRounded({ amountMinor, splitMode, shares }: ExpenseValues): boolean {
  const weights = shares.map((share) => share.weight ?? 1);
  const total = sum(weights);
  return (
    splitMode !== 'exact' && weights.some((weight) => ((amountMinor % total) * weight) % total > 0)
  );
}

export function ShareList({ expense }: { expense: ExpenseValues }): ReactElement {
  const { me, money, nameOf } = useHouse();
  return (
    <Group
      label={t(`expenses.split.summaries.${expense.splitMode}`, { count: expense.shares.length })}
      note={wasRounded(expense) ? t('expenses.detail.oddUnit', { unit: money(1) }) : undefined}
    >
      {expense.shares.map(({ userId, shareMinor, weight }) => (
        <Row
          key={userId}
          leading={<MemberAvatar userId={userId} size={32} />}
          title={userId === me.userId ? t('common.you') : nameOf(userId)}
          value={money(shareMinor)}
          valueCaption={weight ? t('expenses.split.weight', { count: weight }) : undefined}
        />
      ))}
    </Group>
  );
}
