import { billStatus } from '@evenhouse/core/bills/series';
import type { Bill } from '@evenhouse/core/contracts/bills';
import { todayIn } from '@evenhouse/core/dates/today';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, formatMonth, t } from '../../locales';
import { CATEGORY_LOOKS } from '../expenses/categories';
import { dueText } from '../reminders/dueText';
import { Badge } from '../ui/Badge';
import { Figure } from '../ui/Figure';
import { Group } from '../ui/Group';
import { Headline } from '../ui/Headline';
import { STATUS_TONES } from './billText';

export function BillHeadline({ bill }: { bill: Bill }): ReactElement {
  const { house, money, nameOf, today } = useHouse();
  const { paidBy, paidAt } = bill;
  const status = billStatus(bill, today);
  const subtitle =
    paidBy && paidAt
      ? t('bills.detail.paidOn', {
          name: nameOf(paidBy),
          date: formatDay(todayIn(house.timeZone, new Date(paidAt))),
        })
      : formatMonth(bill.dueDate);
  return (
    <Group>
      <Headline {...CATEGORY_LOOKS[bill.category]} title={bill.name} subtitle={subtitle}>
        <Figure text={money(bill.amountMinor)} />
        <Badge
          tone={STATUS_TONES[status]}
          label={paidAt ? t('bills.statuses.paid') : dueText(bill.dueDate, today)}
        />
      </Headline>
    </Group>
  );
}
