import { getEntitlement, redeemReceipt } from '@evenhouse/core/contracts/premium';
import { useApiQuery, type ApiQuery } from '../hooks/useApiQuery';
import type { StorePurchase } from '../services/billing';
import { callApi } from './client';
import { queryClient, queryKeyOf } from './queryClient';

export function useEntitlement(): ApiQuery<typeof getEntitlement> {
  return useApiQuery(getEntitlement);
}

/** Hands the server a receipt to check. */
export async function redeem({ receipt }: StorePurchase): Promise<void> {
  const entitlement = await callApi(redeemReceipt, { body: { receipt } });
  queryClient.setQueryData(queryKeyOf(getEntitlement), entitlement);
}
