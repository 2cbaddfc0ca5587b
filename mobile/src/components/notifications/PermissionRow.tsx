import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { t } from '../../locales';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { toastError } from '../ui/toast';

/** Offers the system's prompt, for as long as it can still be shown. */
export function PermissionRow(): ReactElement | null {
  const { permission, request } = useNotificationPermission();
  if (permission !== 'undetermined') return null;
  return (
    <Card flush>
      <Row
        icon="notifications-outline"
        tone="info"
        title={t('inbox.permission.turnOn')}
        subtitle={t('inbox.permission.turnOnHint')}
        onPress={() => request().catch(toastError)}
      />
    </Card>
  );
}

/** Says where to turn notifications back on after they were refused. */
export function PermissionHint(): ReactElement | null {
  const { permission } = useNotificationPermission();
  if (permission !== 'denied' && permission !== 'unsupported') return null;
  const onPhone = Platform.OS !== 'web';
  const advice = onPhone ? 'blockedOnPhone' : 'blockedInBrowser';
  return (
    <Card flush>
      <Row
        icon="notifications-off-outline"
        tone="warning"
        title={t('inbox.permission.blocked')}
        subtitle={t(`inbox.permission.${permission === 'denied' ? advice : permission}`)}
        onPress={onPhone ? () => Linking.openSettings().catch(toastError) : undefined}
      />
    </Card>
  );
}
