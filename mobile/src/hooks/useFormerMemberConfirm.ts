import { formatSignedMoney } from '@evenhouse/core/money/formatMoney';
import * as z from '@evenhouse/core/zod';
import { ApiError } from '../api/client';
import { confirm } from '../components/ui/confirm';
import { currentLocale, t } from '../locales';
import { useHouse } from './useHouse';

const warningSchema = z.object({
  moves: z.array(z.object({ userId: z.string(), deltaMinor: z.number() })),
});

type GuardedCall<Result> = (query: { confirmFormerMember?: 'true' }) => Promise<Result>;

/**
 * Runs a call that may move a former member's balance. If the server says that it would, this asks
 * and calls again with the confirmation in the query. It resolves to undefined on a "no".
 */
export function useFormerMemberConfirm(): <Result>(
  call: GuardedCall<Result>,
) => Promise<Result | undefined> {
  const { house, nameOf } = useHouse();
  return async (call) => {
    try {
      return await call({});
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'former_member_net') throw error;
      const moves = warningSchema.parse(error.details).moves.map(({ userId, deltaMinor }) =>
        t('common.fieldValue', {
          label: nameOf(userId),
          value: formatSignedMoney(deltaMinor, house.currency, currentLocale()),
        }),
      );
      const confirmed = await confirm({
        title: t('expenses.former.title'),
        message: t('expenses.former.message', { moves: moves.join('\n') }),
        confirmLabel: t('expenses.former.confirm'),
      });
      return confirmed ? call({ confirmFormerMember: 'true' }) : undefined;
    }
  };
}
