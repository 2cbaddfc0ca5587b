import { useState, type ReactElement } from 'react';
import { useContent } from '../../api/contentApi';
import { ContentCard } from '../../components/discover/ContentCard';
import { useOpenContent } from '../../components/discover/useOpenContent';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { EmptyState } from '../../components/ui/EmptyState';
import { Label } from '../../components/ui/Label';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { Segmented } from '../../components/ui/Segmented';
import { t } from '../../locales';

const FILTERS = ['all', 'offer', 'event', 'blog'] as const;

export function DiscoverScreen(): ReactElement {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const content = useContent(filter === 'all' ? undefined : filter);
  const open = useOpenContent();
  return (
    <Screen title={t('discover.title')} scroll={false}>
      <SyncStatus />
      <ScreenList
        cards
        query={content}
        items={content.items}
        keyOf={(item) => item.id}
        header={
          <Segmented
            hideLabel
            label={t('discover.show')}
            options={FILTERS.map((value) => ({ value, label: t(`discover.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(item) => (
          <ContentCard item={item} onPress={() => open(item)}>
            {item.howToClaim && (
              <Label variant="smallStrong" tone="brand">
                {item.howToClaim}
              </Label>
            )}
          </ContentCard>
        )}
        empty={
          <EmptyState
            icon="compass-outline"
            title={t('discover.emptyTitle')}
            message={t('discover.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
