import { sharesOf } from '@evenhouse/core/bills/ownSplit';
import type { Bill } from '@evenhouse/core/contracts/bills';
import { shiftDay } from '@evenhouse/core/dates/days';
import { sum } from '@evenhouse/core/money/split';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { Card } from '../ui/Card';
import { Label } from '../ui/Label';

const DAYS_AHEAD = 30;

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Label variant="small" tone="muted">
        {label}
      </Label>
      <Label variant="title" numeric>
        {value}
      </Label>
    </View>
  );
}

/** What the house must pay soon, overdue bills included, and how much of that is yours. */
export function BillsSummary({ unpaid }: { unpaid: Bill[] }): ReactElement | null {
  const { activeMembers, me, money, today } = useHouse();
  const activeIds = activeMembers.map(({ userId }) => userId);
  const lastDay = shiftDay(today, DAYS_AHEAD);
  const soon = unpaid.filter((bill) => bill.dueDate <= lastDay);
  if (soon.length === 0) return null;
  const splits = soon.map((bill) => sharesOf(bill, activeIds));
  const mine = splits.flat().filter(({ userId }) => userId === me.userId);

  return (
    <Card style={styles.card}>
      <Figure
        label={t('bills.dueWithin', { days: DAYS_AHEAD })}
        value={money(sum(soon.map((bill) => bill.amountMinor)))}
      />
      {splits.every((shares) => shares.length > 0) && (
        <Figure
          label={t('bills.yourShare')}
          value={money(sum(mine.map((share) => share.shareMinor)))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, flexShrink: 1 },
});
