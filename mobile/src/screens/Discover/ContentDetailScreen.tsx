import type { ReactElement } from 'react';
import { ApiError } from '../../api/client';
import { useContentItem } from '../../api/contentApi';
import { ContentDetails } from '../../components/discover/ContentDetails';
import { Button } from '../../components/ui/Button';
import { NotLoaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { t } from '../../locales';
import { useParams } from '../../navigation';
import { openLink } from '../../services/openLink';

export function ContentDetailScreen(): ReactElement {
  const query = useContentItem(useParams<'ContentDetail'>().itemId);
  // A withdrawn item must not live on in the cache.
  const withdrawn = query.error instanceof ApiError && query.error.status === 404;
  const item = withdrawn ? undefined : query.data;
  if (!item) {
    return (
      <Screen title={t('discover.title')}>
        <NotLoaded query={query} skeleton={<Skeleton height={220} />} />
      </Screen>
    );
  }

  const { type, url } = item;
  return (
    <Screen
      title={t(`discover.types.${type}`)}
      onRefresh={query.refetch}
      footer={
        url && (
          <Button
            icon="open-outline"
            label={t(`discover.open.${type}`)}
            onPress={() => openLink(url)}
          />
        )
      }
    >
      <ContentDetails item={item} />
    </Screen>
  );
}
