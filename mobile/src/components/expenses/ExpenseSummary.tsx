import type { Expense } from '@evenhouse/core/contracts/expenses';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { PhotoThumb } from '../photos/PhotoThumb';
import { Badge } from '../ui/Badge';
import { Figure } from '../ui/Figure';
import { Group } from '../ui/Group';
import { Headline } from '../ui/Headline';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { CATEGORY_LOOKS, REFUND_LOOK, categoryName } from './categories';

/** The top of the detail screen: what, how much, when and who. */
export function ExpenseSummary({ expense }: { expense: Expense }): ReactElement {
  const { money, nameOf } = useHouse();
  const { title, category, refund, payerId, photoUrl } = expense;
  return (
    <Group>
      <Headline
        {...CATEGORY_LOOKS[category]}
        title={title}
        subtitle={`${formatDay(expense.date, 'long')} · ${categoryName(category)}`}
      >
        <Figure text={money(expense.amountMinor)} tone={expense.deleted ? 'muted' : undefined} />
        {refund && <Badge {...REFUND_LOOK} label={t('expenses.fields.refund')} />}
        {photoUrl && <PhotoThumb url={photoUrl} label={t('expenses.detail.photo', { title })} />}
      </Headline>
      <Row
        leading={<MemberAvatar userId={payerId} size={32} />}
        title={t(refund ? 'expenses.detail.receivedBy' : 'expenses.detail.paidBy', {
          name: nameOf(payerId),
        })}
      />
    </Group>
  );
}
