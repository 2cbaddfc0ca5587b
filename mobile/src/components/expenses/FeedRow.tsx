import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { space } from '../../theme';
import { PendingState } from '../sync/PendingState';
import { ExpenseRow } from './ExpenseRow';
import type { FeedEntry } from './useExpenseFeed';

/** A stored expense opens its details; one that is still in the outbox opens the editor. */
export function FeedRow({ entry }: { entry: FeedEntry }): ReactElement {
  const navigation = useAppNavigation();
  const open = (): void =>
    entry.item
      ? navigation.navigate('ExpenseEditor', { clientId: entry.item.id })
      : navigation.navigate('ExpenseDetail', { expenseId: entry.expense.id });
  return (
    <>
      <ExpenseRow
        expense={entry.expense}
        currency={entry.item?.payload.currency}
        refused={entry.item?.status === 'refused'}
        onPress={open}
      />
      {entry.item && entry.item.status !== 'sent' && (
        <View style={styles.state}>
          <PendingState item={entry.item} onEdit={open} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
