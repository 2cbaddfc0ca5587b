import type { Expense } from '@evenhouse/core/contracts/expenses';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { space } from '../../theme';
import { PhotoThumb } from '../photos/PhotoThumb';
import { Badge } from '../ui/Badge';
import { Group } from '../ui/Group';
import { IconTile } from '../ui/IconTile';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { CATEGORY_LOOKS, REFUND_LOOK, categoryName } from './categories';
import { Figure } from './Figure';

/** The top of the detail screen: what, how much, when and who. */
export function ExpenseSummary({ expense }: { expense: Expense }): ReactElement {
  const { money, nameOf } = useHouse();
  const { title, category, refund, payerId, photoUrl } = expense;
  return (
    <Group>
      <View style={styles.top}>
        <View style={styles.heading}>
          <IconTile
            name={CATEGORY_LOOKS[category].icon}
            tone={CATEGORY_LOOKS[category].tone}
            size={48}
          />
          <View style={styles.titles}>
            <Label variant="heading" level={2} selectable>
              {title}
            </Label>
            <Label variant="small" tone="muted">
              {`${formatDay(expense.date, 'long')} · ${categoryName(category)}`}
            </Label>
          </View>
        </View>
        <Figure text={money(expense.amountMinor)} tone={expense.deleted ? 'muted' : undefined} />
        {refund && <Badge {...REFUND_LOOK} label={t('expenses.fields.refund')} />}
        {photoUrl && <PhotoThumb url={photoUrl} label={t('expenses.detail.photo', { title })} />}
      </View>
      <Row
        leading={<MemberAvatar userId={payerId} size={32} />}
        title={t(refund ? 'expenses.detail.receivedBy' : 'expenses.detail.paidBy', {
          name: nameOf(payerId),
        })}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, padding: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
