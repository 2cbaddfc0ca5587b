import { getStatement } from '@evenhouse/core/contracts/statements';
import type { ReactElement } from 'react';
import { standingOf, toneOf } from '../../components/balances/netText';
import { StatementRow } from '../../components/balances/StatementRow';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Figure } from '../../components/ui/Figure';
import { Label } from '../../components/ui/Label';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { useApiList } from '../../hooks/useApiList';
import { useHouse } from '../../hooks/useHouse';
import { formatMonth, t } from '../../locales';
import { useParams } from '../../navigation';
import { space } from '../../theme';

export function StatementScreen(): ReactElement {
  const { userId } = useParams<'Statement'>();
  const { me, money, nameOf } = useHouse();
  const statement = useApiList(getStatement, { params: { userId } });
  const name = nameOf(userId);
  const netMinor = statement.items[0]?.runningMinor;

  const header = netMinor !== undefined && (
    <>
      <Card style={{ gap: space.xs }}>
        <Label variant="strong">
          {userId === me.userId
            ? t(`expenses.balance.${standingOf(netMinor)}`)
            : t(`balances.statement.${standingOf(netMinor)}`, { name })}
        </Label>
        <Figure text={money(Math.abs(netMinor))} tone={toneOf(netMinor)} />
        <Label variant="small" tone="muted">
          {t('balances.statement.formula')}
        </Label>
      </Card>
      {netMinor !== 0 && <Notice tone="info" message={t('balances.simplified')} />}
    </>
  );

  return (
    <Screen title={t('balances.statement.title')} eyebrow={name} scroll={false}>
      <SyncStatus />
      <ScreenList
        query={statement}
        items={statement.items}
        keyOf={({ id }) => id}
        sectionOf={({ date }) => formatMonth(date)}
        renderItem={(line) => <StatementRow line={line} userId={userId} />}
        header={header}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('balances.statement.emptyTitle')}
            message={t('balances.statement.emptyMessage', { name })}
          />
        }
      />
    </Screen>
  );
}
