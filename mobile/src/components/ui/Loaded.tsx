import type { ReactElement, ReactNode } from 'react';
import { t } from '../../locales';
import { errorMessage } from '../../services/errorMessage';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The part of a TanStack Query result that says why there is no data yet. */
export interface QueryStatus {
  error: unknown;
  isPaused?: boolean;
  refetch: () => unknown;
}

interface NotLoadedProps {
  query: QueryStatus;
  skeleton?: ReactElement;
}

/** Stands in for data that is loading, has failed, or waits for a connection. */
export function NotLoaded({ query, skeleton = <Skeleton /> }: NotLoadedProps): ReactElement {
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('common.loadFailed')}
        message={errorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  if (!query.isPaused) return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
    />
  );
}

interface LoadedProps<Data> extends NotLoadedProps {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** `<Loaded query={query}>{(data) => …}</Loaded>` */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (query.data === undefined) return <NotLoaded query={query} skeleton={skeleton} />;
  return children(query.data);
}
