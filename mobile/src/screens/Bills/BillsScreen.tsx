import { billStatus } from '@evenhouse/core/bills/series';
import type { ReactElement } from 'react';
import { useBills } from '../../api/billsApi';
import { BillRow } from '../../components/bills/BillRow';
import { BillsSummary } from '../../components/bills/BillsSummary';
import { TabScreen } from '../../components/home/TabScreen';
import { PermissionRow } from '../../components/notifications/PermissionRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenList } from '../../components/ui/ScreenList';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';

export function BillsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useHouse();
  const bills = useBills();
  const unpaid = bills.items
    .filter((bill) => !bill.paidAt)
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const add = { label: t('bills.add'), onPress: () => navigation.navigate('BillEditor') };

  return (
    <TabScreen
      title={t('common.tabs.Bills')}
      action={bills.items.length > 0 && <IconButton icon="add" variant="filled" {...add} />}
    >
      <ScreenList
        query={bills}
        items={[...unpaid, ...bills.items.filter((bill) => bill.paidAt)]}
        keyOf={(bill) => bill.id}
        // Worked out here, so that a cached list turns overdue at midnight too.
        sectionOf={(bill) => t(`bills.statuses.${billStatus(bill, today)}`)}
        renderItem={(bill) => <BillRow bill={bill} />}
        header={
          unpaid.length > 0 && (
            <>
              <BillsSummary unpaid={unpaid} />
              <PermissionRow />
            </>
          )
        }
        footer={bills.data && unpaid.length === 0 && <PermissionRow />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('bills.emptyTitle')}
            message={t('bills.emptyMessage')}
            action={add}
          />
        }
      />
    </TabScreen>
  );
}
