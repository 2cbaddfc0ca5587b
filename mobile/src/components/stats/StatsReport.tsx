import type { Stats, StatsPeriod } from '@evenhouse/core/contracts/stats';
import { useState, type ReactElement } from 'react';
import { useStats } from '../../api/statsApi';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { SyncStatus } from '../sync/SyncStatus';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { HeaderButton } from '../ui/HeaderButton';
import { NotLoaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { CategoryCard } from './CategoryCard';
import { MemberCard } from './MemberCard';
import { PeriodPicker } from './PeriodPicker';
import { Poster } from './Poster';
import { StatsSkeleton } from './StatsSkeleton';
import { Totals } from './Totals';

function amountsIn({ categories, members }: Stats): number[] {
  return [
    ...categories.flatMap(({ monthlyMinor }) => monthlyMinor),
    ...members.map(({ shareMinor }) => shareMinor),
  ];
}

export function StatsReport(): ReactElement {
  const { today } = useHouse();
  const thisMonth = today.slice(0, 7);
  const [period, setPeriod] = useState<StatsPeriod>({ to: thisMonth, months: 6 });
  const [sharing, setSharing] = useState<{ stats: Stats; period: StatsPeriod } | null>(null);
  const query = useStats(period);
  const amounts = query.data ? amountsIn(query.data) : [];
  const stats = amounts.some(Boolean) ? query.data : undefined;

  return (
    <>
      <Screen
        title={t('stats.title')}
        scroll={false}
        actions={
          stats && (
            <HeaderButton
              icon="share-outline"
              label={t('common.share')}
              loading={!!sharing}
              onPress={() => setSharing({ stats, period })}
            />
          )
        }
      >
        <SyncStatus />
        <ScrollBody onRefresh={query.refetch}>
          <PeriodPicker value={period} thisMonth={thisMonth} onChange={setPeriod} />
          {!query.data && <NotLoaded query={query} skeleton={<StatsSkeleton />} />}
          {query.data && !stats && (
            <EmptyState
              icon="bar-chart-outline"
              title={t('stats.emptyTitle')}
              message={t('stats.emptyMessage')}
            />
          )}
          {stats && (
            <>
              <Card>
                <Totals stats={stats} />
              </Card>
              <CategoryCard stats={stats} />
              <MemberCard stats={stats} />
            </>
          )}
          {amounts.some((minor) => minor < 0) && (
            <Notice tone="neutral" message={t('stats.belowZero')} />
          )}
        </ScrollBody>
      </Screen>
      {sharing && <Poster {...sharing} onDone={() => setSharing(null)} />}
    </>
  );
}
