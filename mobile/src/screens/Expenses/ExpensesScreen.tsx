import type { ReactElement } from 'react';
import { BalanceCard } from '../../components/expenses/BalanceCard';
import { FeedRow } from '../../components/expenses/FeedRow';
import { useExpenseFeed, type FeedEntry } from '../../components/expenses/useExpenseFeed';
import { TabScreen } from '../../components/home/TabScreen';
import { FirstSteps } from '../../components/houses/FirstSteps';
import { Button } from '../../components/ui/Button';
import { ScreenList } from '../../components/ui/ScreenList';
import { formatMonth, t } from '../../locales';
import { useAppNavigation } from '../../navigation';

const keyOf = (entry: FeedEntry): string => entry.key;

function sectionOf({ item, expense }: FeedEntry): string {
  return item?.status === 'refused' ? t('expenses.refusedSection') : formatMonth(expense.date);
}

export function ExpensesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { list, entries, netMinor, refresh } = useExpenseFeed();
  return (
    <TabScreen
      title={t('common.tabs.Expenses')}
      action={
        <Button
          compact
          variant="tinted"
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
