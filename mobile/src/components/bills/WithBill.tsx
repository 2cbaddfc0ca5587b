import type { Bill } from '@evenhouse/core/contracts/bills';
import type { ReactElement } from 'react';
import { useBill, useBills } from '../../api/billsApi';
import { t } from '../../locales';
import { NotLoaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';

interface WithBillProps {
  id: string;
  children: (bill: Bill) => ReactElement;
}

/** For a screen about one bill. The list's copy opens it at once, and offline. */
export function WithBill({ id, children }: WithBillProps): ReactElement {
  const query = useBill(id);
  const bill = useBills().items.find((listed) => listed.id === id) ?? query.data;
  if (bill) return children(bill);
  return (
    <Screen title={t('bills.detail.title')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
