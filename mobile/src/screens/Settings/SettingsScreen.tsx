import type { ReactElement } from 'react';
import { EmailRemindersRow } from '../../components/reminders/EmailRemindersRow';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { AccountGroup } from '../../components/settings/AccountGroup';
import { AppearanceGroup } from '../../components/settings/AppearanceGroup';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SignOutGroup } from '../../components/settings/SignOutGroup';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { useSession } from '../../stores/session';

export function SettingsScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const user = useSession((session) => session.user);
  if (!user) return null;
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard user={user} />
      <AccountGroup user={user} />
      <NotificationSettings />
      <Group>
        <EmailRemindersRow />
      </Group>
      <AppearanceGroup />
      <Group>
        <Row
          icon="shield-checkmark-outline"
          tone="info"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.hint')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Group>
      <SignOutGroup />
      <Group tone="danger">
        <Row
          destructive
          icon="trash-outline"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
    </Screen>
  );
}
