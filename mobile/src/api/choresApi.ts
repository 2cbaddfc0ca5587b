import { listAbsences, type Absence } from '@evenhouse/core/contracts/absences';
import { listChores, listCompletions } from '@evenhouse/core/contracts/chores';
import { useApiList, type ApiList } from '../hooks/useApiList';
import { useApiQuery, type ApiQuery } from '../hooks/useApiQuery';

const NOBODY_AWAY: Absence[] = [];

export function useChores(): ApiQuery<typeof listChores> {
  return useApiQuery(listChores);
}

/** Of one chore, or of the whole house. */
export function useCompletions(choreId?: string): ApiList<typeof listCompletions> {
  return useApiList(listCompletions, { query: { choreId } });
}

export function useAbsences(): ApiQuery<typeof listAbsences> {
  return useApiQuery(listAbsences);
}

/** For views that only mark who is away, and need not wait for it. */
export function useAwaySpans(): Absence[] {
  return useAbsences().data?.items ?? NOBODY_AWAY;
}
