import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { space } from '../../theme';
import { PendingState } from '../sync/PendingState';
import { ExpenseRow } from './ExpenseRow';
import type { FeedEntry } from './useExpenseFeed';

/** A stored expense opens its details; one that is still in the outbox opens the editor. */
function EntryRow({ entry }: { entry: FeedEntry }): ReactElement {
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

// The list draws again on every fetch and outbox change, and most of its rows stay as they are.
export const FeedRow = memo(
  EntryRow,
  ({ entry: before }, { entry }) => before.expense === entry.expense && before.item === entry.item,
);

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
