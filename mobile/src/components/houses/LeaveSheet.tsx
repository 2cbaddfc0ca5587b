import { getBalances, type Net } from '@evenhouse/core/contracts/balances';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { moveOut } from '../../api/housesApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { errorMessage } from '../../services/errorMessage';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { toast } from '../ui/toast';

/** Confirms leaving, or shows the balance that stands in the way. */
export function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { house, me, money } = useHouse();
  const balances = useApiQuery(getBalances);
  const leaving = useMutation({
    mutationFn: () => moveOut(house.id),
    onSuccess: () => toast({ message: t('houses.leave.left', { house: house.name }) }),
    onError: () => void balances.refetch(),
  });

  const settle = (): void => {
    onClose();
    navigation.navigate('Balances');
  };

  const content = ({ nets }: { nets: Net[] }): ReactElement => {
    const net = nets.find(({ userId }) => userId === me.userId)?.netMinor ?? 0;
    const amount = money(Math.abs(net));
    return net === 0 ? (
      <>
        <Label>{t('houses.leave.message', { house: house.name })}</Label>
        <Notice message={leaving.error && errorMessage(leaving.error)} />
        <Button
          tone="danger"
          label={t('houses.leave.submit')}
          loading={leaving.isPending}
          onPress={leaving.mutate}
        />
      </>
    ) : (
      <>
        <Notice
          tone="warning"
          message={t(net < 0 ? 'errors.leave_while_owing' : 'errors.leave_while_owed', { amount })}
        />
        <Button
          label={t(net < 0 ? 'houses.leave.settle' : 'houses.leave.forgive')}
          onPress={settle}
        />
      </>
    );
  };

  return (
    <Sheet title={t('houses.leave.title')} onClose={onClose}>
      <Loaded query={balances}>{content}</Loaded>
    </Sheet>
  );
}
