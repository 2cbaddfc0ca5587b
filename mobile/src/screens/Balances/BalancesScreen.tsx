import { getBalances } from '@evenhouse/core/contracts/balances';
import { listSettlements } from '@evenhouse/core/contracts/settlements';
import type { ReactElement } from 'react';
import { refetchResources } from '../../api/queryClient';
import { NetBars } from '../../components/balances/NetBars';
import { SettlementRow } from '../../components/balances/SettlementRow';
import { Transfers } from '../../components/balances/Transfers';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { useApiList } from '../../hooks/useApiList';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { useOutboxItems } from '../../stores/outbox';

export function BalancesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { members } = useHouse();
  const balances = useApiQuery(getBalances);
  const settlements = useApiList(listSettlements);
  const unsent = useOutboxItems('expense').filter(({ status }) => status === 'pending').length;

  const header = balances.data && (
    <>
      {unsent > 0 && <Notice tone="warning" message={t('balances.unsent', { count: unsent })} />}
      <NetBars nets={balances.data.nets} />
      <Transfers transfers={balances.data.transfers} />
      {members.length > 1 && (
        <Button
          variant="frosted"
          icon="add"
          label={t('balances.payment.open')}
          onPress={() => navigation.navigate('PaymentEditor')}
        />
      )}
    </>
  );

  return (
    <Screen title={t('balances.title')} scroll={false}>
      <SyncStatus />
      <ScreenList
        query={balances.data ? settlements : balances}
        items={balances.data ? settlements.items : []}
        keyOf={({ id }) => id}
        sectionOf={() => t('balances.history')}
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
        header={header}
        empty={null}
        onRefresh={() => refetchResources(['balances', 'settlements'])}
      />
    </Screen>
  );
}
