import { getBill, listBills } from '@evenhouse/core/contracts/bills';
import { useApiList, type ApiList } from '../hooks/useApiList';
import { useApiQuery, type ApiQuery } from '../hooks/useApiQuery';

export function useBills(): ApiList<typeof listBills> {
  return useApiList(listBills);
}

export function useBill(id: string): ApiQuery<typeof getBill> {
  return useApiQuery(getBill, { params: { id } });
}
