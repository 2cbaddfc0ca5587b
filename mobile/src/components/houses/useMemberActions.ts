import { getBalances } from '@evenhouse/core/contracts/balances';
import type { Member } from '@evenhouse/core/contracts/member';
import { changeRole, removeMember, renameMember } from '@evenhouse/core/contracts/members';
import { callApi } from '../../api/client';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { confirm } from '../ui/confirm';
import { toast } from '../ui/toast';

interface MemberActions {
  rename: (body: { displayName: string }) => Promise<unknown>;
  toggleAdmin: () => Promise<void>;
  remove: () => Promise<void>;
}

export function useMemberActions({ userId, displayName: name, role }: Member): MemberActions {
  const { house, me, money } = useHouse();
  const renaming = useApiMutation(renameMember);
  const roleChange = useApiMutation(changeRole);
  const removal = useApiMutation(removeMember);
  const params = { userId };

  const toggleAdmin = async (): Promise<void> => {
    const stepDown = {
      title: t('houses.members.stepDownTitle'),
      message: t('houses.members.stepDownMessage'),
      confirmLabel: t('houses.members.demote'),
    };
    if (userId === me.userId && !(await confirm(stepDown))) return;
    await roleChange.mutateAsync({ params, body: { role: role === 'admin' ? 'member' : 'admin' } });
  };

  const remove = async (): Promise<void> => {
    // The question must show the balance as it is now, not as it was cached.
    const { nets } = await callApi(getBalances, { params: { houseId: house.id } });
    const net = nets.find((entry) => entry.userId === userId)?.netMinor ?? 0;
    const standing = net < 0 ? 'owes' : net > 0 ? 'isOwed' : 'settled';
    const balance = t(`houses.members.${standing}`, { name, amount: money(Math.abs(net)) });
    const confirmed = await confirm({
      title: t('houses.members.removeTitle', { name }),
      message: `${balance}\n\n${t('houses.members.removeEffect')}`,
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!confirmed) return;
    await removal.mutateAsync({ params });
    toast({ message: t('houses.members.removed', { name }) });
  };

  return { rename: (body) => renaming.mutateAsync({ params, body }), toggleAdmin, remove };
}
