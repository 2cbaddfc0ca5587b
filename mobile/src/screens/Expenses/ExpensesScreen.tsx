import { useEffect, type ReactElement } from 'react';
import { BalanceCard } from '../../components/expenses/BalanceCard';
import { FeedRow } from '../../components/expenses/FeedRow';
import { useExpenseFeed, type FeedEntry } from '../../components/expenses/useExpenseFeed';
import { TabScreen } from '../../components/home/TabScreen';
import { FirstSteps } from '../../components/houses/FirstSteps';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { ScreenList } from '../../components/ui/ScreenList';
import { formatMonth, t } from '../../locales';
import { useAppNavigation } from '../../navigation';

const EDITOR_FETCH_DELAY_MS = 1000;

const keyOf = (entry: FeedEntry): string => entry.key;

function sectionOf({ item, expense }: FeedEntry): string {
  return item?.status === 'refused' ? t('expenses.refusedSection') : formatMonth(expense.date);
}

/** Once the list is up, so that "+" opens at once. After a failure, opening it fetches it again. */
function useEditorFetchedAhead(): void {
  useEffect(() => {
    const timer = setTimeout(
      () => import('./ExpenseEditorScreen').catch(() => undefined),
      EDITOR_FETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}

export function ExpensesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { list, entries, netMinor, refresh } = useExpenseFeed();
  useEditorFetchedAhead();
  return (
    <TabScreen
      title={t('common.tabs.Expenses')}
      action={
        <HeaderButton
          icon="search"
          label={t('common.search')}
          spokenLabel={t('expenses.search.title')}
          onPress={() => navigation.navigate('ExpenseSearch')}
        />
      }
    >
      <ScreenList
        query={list}
        items={entries}
        keyOf={keyOf}
        sectionOf={sectionOf}
        renderItem={(entry) => <FeedRow entry={entry} />}
        header={<BalanceCard netMinor={netMinor} />}
        empty={<FirstSteps />}
        add={{ label: t('expenses.add'), onPress: () => navigation.navigate('ExpenseEditor') }}
        onRefresh={refresh}
      />
    </TabScreen>
  );
}
