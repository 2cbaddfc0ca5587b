import { getStats, type Stats, type StatsPeriod } from '@evenhouse/core/contracts/stats';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../hooks/useApiQuery';

export function useStats(period: StatsPeriod): UseQueryResult<Stats> {
  return useApiQuery(getStats, { query: period });
}
