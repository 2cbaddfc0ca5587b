import {
  listExpenses,
  MAX_TITLE_LENGTH,
  sumExpenses,
  type Expense,
  type ExpenseFilter,
} from '@evenhouse/core/contracts/expenses';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExpenseRow } from '../../components/expenses/ExpenseRow';
import { SearchFilters } from '../../components/expenses/SearchFilters';
import { EmptyState } from '../../components/ui/EmptyState';
import { Label } from '../../components/ui/Label';
import { NotLoaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { TextField } from '../../components/ui/TextField';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useHouse } from '../../hooks/useHouse';
import { formatMonth, t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { useStyles, type Theme } from '../../theme';

const TYPING_PAUSE_MS = 200;

const keyOf = (expense: Expense): string => expense.id;
const monthOf = (expense: Expense): string => formatMonth(expense.date);

export function ExpenseSearchScreen(): ReactElement {
  const styles = useStyles(createStyles);
  const { money } = useHouse();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [query, setQuery] = useState<ExpenseFilter>({});
  const matches = useApiList(listExpenses, { query }, { search: true });
  const { data: total } = useApiQuery(sumExpenses, { query }, { search: true });

  useEffect(() => {
    const q = text.trim() || undefined;
    const pause = setTimeout(() => setQuery((filters) => ({ ...filters, q })), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  const clear = (): void => {
    setText('');
    setQuery({});
  };

  const summary = total && total.count > 0 && (
    <Label role="status" aria-live="polite" variant="strong" numeric style={styles.total}>
      {t('expenses.search.total', { count: total.count, amount: money(total.totalMinor) })}
    </Label>
  );

  return (
    <Screen title={t('expenses.search.title')} scroll={false}>
      <View style={styles.controls}>
        <TextField
          hideLabel
          autoFocus
          autoCorrect={false}
          icon="search"
          enterKeyHint="search"
          label={t('expenses.search.placeholder')}
          placeholder={t('expenses.search.placeholder')}
          maxLength={MAX_TITLE_LENGTH}
          value={text}
          onChange={setText}
        />
        <SearchFilters filter={query} onChange={setQuery} />
      </View>
      {matches.isPlaceholderData && matches.isPaused ? (
        // Offline, the last search's rows would pass for this one's.
        <NotLoaded query={matches} />
      ) : (
        <ScreenList
          query={matches}
          items={matches.items}
          keyOf={keyOf}
          sectionOf={monthOf}
          header={summary}
          renderItem={(expense) => (
            <ExpenseRow
              expense={expense}
              onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
            />
          )}
          empty={
            <EmptyState
              icon="search"
              title={t('expenses.search.emptyTitle')}
              message={t('expenses.search.emptyMessage')}
              action={{ label: t('expenses.search.clear'), variant: 'tinted', onPress: clear }}
            />
          }
        />
      )}
    </Screen>
  );
}

const createStyles = ({ gutter, space }: Theme) =>
  StyleSheet.create({
    controls: { gap: space.xs, paddingHorizontal: gutter, paddingTop: space.xs },
    total: { paddingHorizontal: space.xs },
  });
