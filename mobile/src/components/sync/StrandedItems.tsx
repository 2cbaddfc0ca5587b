import { listHouses } from '@evenhouse/core/contracts/houses';
import { formatMoney } from '@evenhouse/core/money/formatMoney';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/useApiQuery';
import { currentLocale, t } from '../../locales';
import { useOutbox, type OutboxItem } from '../../stores/outbox';
import { Group } from '../ui/Group';
import { Row, type RowProps } from '../ui/Row';
import { PendingState } from './PendingState';

function summaryOf({ payload }: OutboxItem): Pick<RowProps, 'title' | 'value'> {
  if (!('title' in payload))
    return { title: ('text' in payload && payload.text) || t('sync.untitled') };
  const { title, amountMinor, currency } = payload;
  return { title, value: currency && formatMoney(amountMinor, currency, currentLocale()) };
}

/** Unsent items of houses that the user is no longer in, which no list would show. */
export function StrandedItems(): ReactElement | null {
  const houses = useApiQuery(listHouses).data?.items;
  const stranded = useOutbox(({ items }) => items).filter(
    ({ status, houseId }) => status === 'refused' && houses?.every(({ id }) => id !== houseId),
  );
  if (stranded.length === 0) return null;
  return (
    <Group label={t('sync.stranded')}>
      {stranded.map((item) => (
        <Row key={item.id} {...summaryOf(item)}>
          <PendingState item={item} />
        </Row>
      ))}
    </Group>
  );
}
