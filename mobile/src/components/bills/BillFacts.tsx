import type { Bill } from '@evenhouse/core/contracts/bills';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { categoryName } from '../expenses/categories';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { reminderText } from './billText';

/** A bill's links to its expense and its successor, and its terms. */
export function BillFacts({ bill }: { bill: Bill }): ReactElement {
  const navigation = useAppNavigation();
  const { money } = useHouse();
  const { expenseId, nextBillId } = bill;
  return (
    <>
      {(expenseId || nextBillId) && (
        <Group>
          {expenseId && (
            <Row
              icon="wallet-outline"
              title={t('bills.detail.openExpense')}
              onPress={() => navigation.navigate('ExpenseDetail', { expenseId })}
            />
          )}
          {nextBillId && (
            <Row
              icon="repeat-outline"
              tone="info"
              title={t('bills.detail.openNext')}
              onPress={() => navigation.push('BillDetail', { billId: nextBillId })}
            />
          )}
        </Group>
      )}
      <Group>
        <Row
          title={t('bills.editor.dueDate')}
          value={formatDay(bill.dueDate, 'long')}
          valueTone="muted"
        />
        <Row
          title={t('bills.editor.recurrence')}
          value={t(`bills.recurrences.${bill.recurrence}`)}
          valueTone="muted"
        />
        {!bill.paidAt && (
          <Row
            title={t('bills.editor.reminder')}
            value={reminderText(bill.remindDaysBefore)}
            valueTone="muted"
          />
        )}
        <Row
          title={t('bills.editor.category')}
          value={categoryName(bill.category)}
          valueTone="muted"
        />
        {bill.plannedMinor !== bill.amountMinor && (
          <Row
            title={t('bills.detail.planned')}
            value={money(bill.plannedMinor)}
            valueTone="muted"
          />
        )}
      </Group>
    </>
  );
}
