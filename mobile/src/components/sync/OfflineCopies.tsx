import { getBalances } from '@evenhouse/core/contracts/balances';
import { listMessages } from '@evenhouse/core/contracts/messages';
import { listSettlements } from '@evenhouse/core/contracts/settlements';
import { listTodos } from '@evenhouse/core/contracts/todos';
import { useBills } from '../../api/billsApi';
import { useAbsences, useChores } from '../../api/choresApi';
import { useExpenses } from '../../api/expensesApi';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';

/** Follows the open house's main lists, so that each is there offline without having been opened. */
export function OfflineCopies(): null {
  useExpenses();
  useApiQuery(getBalances);
  useApiList(listSettlements);
  useChores();
  useAbsences();
  useApiList(listTodos);
  useBills();
  useApiQuery(listMessages);
  return null;
}
