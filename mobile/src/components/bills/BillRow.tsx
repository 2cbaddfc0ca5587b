import { billStatus } from '@evenhouse/core/bills/series';
import type { Bill } from '@evenhouse/core/contracts/bills';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { CATEGORY_LOOKS } from '../expenses/categories';
import { dueText } from '../reminders/dueText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { isLongAmount } from '../ui/Figure';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';

export function BillRow({ bill }: { bill: Bill }): ReactElement {
  const navigation = useAppNavigation();
  const { money, nameOf, today } = useHouse();
  const amount = money(bill.amountMinor);
  const params = { billId: bill.id };
  const open = (): void => navigation.navigate('BillDetail', params);

  if (bill.paidBy) {
    return (
      <Row
        icon="checkmark"
        title={bill.name}
        subtitle={t('bills.paidByName', { name: nameOf(bill.paidBy) })}
        value={amount}
        valueCaption={formatDay(bill.dueDate)}
        trailing={null}
        onPress={open}
      >
        {!bill.expenseId && <Badge tone="warning" label={t('bills.notSplit')} />}
      </Row>
    );
  }

  const look = isLongAmount(amount) ? null : CATEGORY_LOOKS[bill.category];
  const markPaid = (
    <Button
      compact
      variant={bill.dueDate <= today ? 'filled' : 'tinted'}
      label={t('bills.markPaid')}
      spokenLabel={t('bills.markPaidSpoken', { bill: bill.name })}
      onPress={() => navigation.navigate('BillPayment', params)}
    />
  );
  return (
    <Row {...look} title={bill.name} action={markPaid} onPress={open}>
      <Label variant="smallStrong" numeric>
        {amount}
      </Label>
      <Label variant="small" tone={billStatus(bill, today) === 'overdue' ? 'danger' : 'muted'}>
        {dueText(bill.dueDate, today)}
      </Label>
    </Row>
  );
}
