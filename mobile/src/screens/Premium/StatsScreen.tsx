import type { ReactElement } from 'react';
import { useEntitlement } from '../../api/premiumApi';
import { Paywall } from '../../components/premium/Paywall';
import { StatsSkeleton } from '../../components/stats/StatsSkeleton';
import { lazyComponent } from '../../components/ui/lazyComponent';
import { NotLoaded, type QueryStatus } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';

function waitingFor(query: QueryStatus): ReactElement {
  return (
    <Screen title={t('stats.title')}>
      <NotLoaded query={query} skeleton={<StatsSkeleton />} />
    </Screen>
  );
}

// The chart library is large, so only someone who will see the charts downloads it.
const StatsReport = lazyComponent<object>(
  async () => (await import('../../components/stats/StatsReport')).StatsReport,
  waitingFor,
);

export function StatsScreen(): ReactElement {
  const entitlement = useEntitlement();
  if (!entitlement.data) return waitingFor(entitlement);
  return entitlement.data.premium ? <StatsReport /> : <Paywall />;
}
