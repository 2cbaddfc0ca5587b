import { getExpense, listExpenses, type Expense } from '@evenhouse/core/contracts/expenses';
import type { Page } from '@evenhouse/core/contracts/fields';
import type { InfiniteData } from '@tanstack/react-query';
import type { QueryStatus } from '../components/ui/Loaded';
import { useApiList, type ApiList } from '../hooks/useApiList';
import { useApiQuery } from '../hooks/useApiQuery';
import { useHouse } from '../hooks/useHouse';
import { queryClient, queryKeyOf } from './queryClient';

export function useExpenses(): ApiList<typeof listExpenses> {
  return useApiList(listExpenses);
}

function listedCopies(houseId: string, id: string): Expense[] {
  const queryKey = queryKeyOf(listExpenses, { params: { houseId } });
  return queryClient
    .getQueriesData<InfiniteData<Page<Expense>>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items.filter((expense) => expense.id === id));
}

/** The newest copy known, so that an expense opens at once from any list, also offline. */
export function useExpense(id: string): QueryStatus & { data: Expense | undefined } {
  const { house } = useHouse();
  const { data, error, isPaused, refetch } = useApiQuery(getExpense, { params: { id } });
  const copies = [...(data ? [data] : []), ...listedCopies(house.id, id)];
  return { data: copies.sort((a, b) => b.version - a.version)[0], error, isPaused, refetch };
}
