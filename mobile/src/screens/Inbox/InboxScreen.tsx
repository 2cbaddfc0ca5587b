import { listNotifications, type AppNotification } from '@evenhouse/core/contracts/notifications';
import type { ReactElement } from 'react';
import { markRead } from '../../api/notificationsApi';
import { InboxRow } from '../../components/notifications/InboxRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { toastError } from '../../components/ui/toast';
import { useApiList } from '../../hooks/useApiList';
import { useBadges } from '../../hooks/useBadges';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';

const keyOf = ({ id }: AppNotification): string => String(id);

export function InboxScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useApiList(listNotifications);
  const hasUnread = useBadges().inbox > 0;
  const markAllRead = (): Promise<void> =>
    markRead({ upToId: query.items[0]?.id }).catch(toastError);

  return (
    <Screen
      title={t('inbox.title')}
      scroll={false}
      actions={
        hasUnread && (
          <HeaderButton
            icon="checkmark-done"
            label={t('inbox.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <ScreenList
        query={query}
        items={query.items}
        keyOf={keyOf}
        renderItem={(notification) => <InboxRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{
              label: t('inbox.chooseNotices'),
              variant: 'frosted',
              onPress: () => navigation.navigate('Settings'),
            }}
          />
        }
      />
    </Screen>
  );
}
