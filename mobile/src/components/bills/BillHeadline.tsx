import { billStatus } from '@evenhouse/core/bills/series';
import type { Bill } from '@evenhouse/core/contracts/bills';
import { todayIn } from '@evenhouse/core/dates/today';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { space } from '../../theme';
import { CATEGORY_LOOKS } from '../expenses/categories';
import { dueText } from '../reminders/dueText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Label } from '../ui/Label';
import { isLongAmount, STATUS_TONES } from './billText';

export function BillHeadline({ bill }: { bill: Bill }): ReactElement {
  const { house, money, nameOf, today } = useHouse();
  const { paidBy, paidAt } = bill;
  const amount = money(bill.amountMinor);
  const status = billStatus(bill, today);
  return (
    <Card style={styles.card}>
      <IconTile
        name={CATEGORY_LOOKS[bill.category].icon}
        tone={CATEGORY_LOOKS[bill.category].tone}
        size={52}
      />
      <Label variant="heading" level={2} align="center">
        {bill.name}
      </Label>
      <Label
        variant={isLongAmount(amount) ? 'title' : 'display'}
        numeric
        align="center"
        style={styles.amount}
      >
        {amount}
      </Label>
      <View>
        <Badge
          tone={STATUS_TONES[status]}
          label={paidAt ? t('bills.statuses.paid') : dueText(bill.dueDate, today)}
        />
      </View>
      {paidBy && paidAt && (
        <Label variant="small" tone="muted" align="center">
          {t('bills.detail.paidOn', {
            name: nameOf(paidBy),
            date: formatDay(todayIn(house.timeZone, new Date(paidAt))),
          })}
        </Label>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs },
  amount: { maxWidth: '100%' },
});
