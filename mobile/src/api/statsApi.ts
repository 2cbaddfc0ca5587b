import { getStats, type StatsPeriod } from '@evenhouse/core/contracts/stats';
import { useApiQuery, type ApiQuery } from '../hooks/useApiQuery';

export function useStats(period: StatsPeriod): ApiQuery<typeof getStats> {
  return useApiQuery(getStats, { query: period });
}
