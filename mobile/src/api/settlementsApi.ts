import type { Transfer } from '@evenhouse/core/contracts/balances';
import {
  createSettlement,
  settlementSchema,
  undoSettlement,
  type NewSettlement,
  type Settlement,
} from '@evenhouse/core/contracts/settlements';
import { isSameTransfer } from '@evenhouse/core/ledger/transfers';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApiMutation } from '../hooks/useApiMutation';
import { useFormerMemberConfirm } from '../hooks/useFormerMemberConfirm';
import { useHouse } from '../hooks/useHouse';
import { ApiError, callApi, isRefusal, newClientId } from './client';
import { refetchResources } from './queryClient';

export type Payment = Transfer & Partial<Omit<NewSettlement, 'clientId'>>;

/** Safe to try again after a lost answer, also with other values: the last try is what counts. */
export function useRecordPayment(): UseMutationResult<Settlement, Error, Payment> {
  const { house, today } = useHouse();
  const clientId = useRef<string>(null);
  const params = { houseId: house.id };

  async function record(payment: Payment): Promise<Settlement> {
    const body = { date: today, ...payment, clientId: (clientId.current ??= newClientId()) };
    const saved = await callApi(createSettlement, { params, body });
    const isEarlierTry =
      !isSameTransfer(saved, body) ||
      saved.date !== body.date ||
      saved.forgiven !== !!body.forgiven ||
      saved.deleted;
    if (isEarlierTry)
      await callApi(undoSettlement, {
        params: { ...params, id: saved.id },
        query: { confirmFormerMember: 'true' },
      });
    clientId.current = null;
    return isEarlierTry ? record(payment) : saved;
  }

  return useMutation({
    mutationFn: record,
    onSettled: (_saved, error) =>
      (!error || isRefusal(error)) && refetchResources(['balances', 'settlements']),
  });
}

/** Resolves to false if the user thinks better of moving a former member's balance. */
export function useUndoPayment(): (id: string) => Promise<boolean> {
  const { mutateAsync } = useApiMutation(undoSettlement);
  const confirming = useFormerMemberConfirm();
  return async (id) => Boolean(await confirming((query) => mutateAsync({ params: { id }, query })));
}

export function twinOf(error: unknown): Settlement | undefined {
  return error instanceof ApiError && error.code === 'already_recorded'
    ? settlementSchema.parse(error.details?.twin)
    : undefined;
}
