import { getEntitlement, redeemReceipt, type Entitlement } from '@evenhouse/core/contracts/premium';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiQuery } from '../hooks/useApiQuery';
import type { StorePurchase } from '../services/billing';
import { callApi } from './client';

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useApiQuery(getEntitlement);
}

/** Hands the server a receipt, and settles once the app holds the entitlement that came of it. */
export function useRedeem(): (purchase: StorePurchase) => Promise<unknown> {
  const { refetch } = useEntitlement();
  return useCallback(
    ({ receipt }) => callApi(redeemReceipt, { body: { receipt } }).finally(refetch),
    [refetch],
  );
}
