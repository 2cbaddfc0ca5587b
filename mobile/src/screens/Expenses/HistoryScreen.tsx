import { listHistory, type HistoryEntry } from '@evenhouse/core/contracts/history';
import { shiftDay } from '@evenhouse/core/dates/days';
import { todayIn } from '@evenhouse/core/dates/today';
import { useCallback, type ReactElement } from 'react';
import { useApiList } from '../../hooks/useApiList';
import { HouseHistoryRow } from '../../components/history/HouseHistoryRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';

const keyOf = (entry: HistoryEntry): string => String(entry.id);

export function HistoryScreen(): ReactElement {
  const { house, today } = useHouse();
  const history = useApiList(listHistory);

  const dayOf = useCallback(
    (entry: HistoryEntry): string => {
      const day = todayIn(house.timeZone, new Date(entry.at));
      if (day === today) return t('common.today');
      return day === shiftDay(today, -1) ? t('common.yesterday') : formatDay(day, 'long');
    },
    [house.timeZone, today],
  );

  return (
    <Screen title={t('expenses.history.title')} scroll={false}>
      <ScreenList
        query={history}
        items={history.items}
        keyOf={keyOf}
        sectionOf={dayOf}
        renderItem={(entry) => <HouseHistoryRow entry={entry} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('expenses.history.emptyTitle')}
            message={t('expenses.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
