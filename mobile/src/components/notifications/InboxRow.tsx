import type { AppNotification } from '@evenhouse/core/contracts/notifications';
import type { ReactElement } from 'react';
import { markSeen } from '../../api/notificationsApi';
import { formatAgo, t } from '../../locales';
import { useCurrentHouse } from '../../stores/currentHouse';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';
import { Badge } from '../ui/Badge';
import { CATEGORY_LOOKS } from './categories';
import { openNotice } from './openNotice';

export function InboxRow({ notification }: { notification: AppNotification }): ReactElement {
  const { id, houseId, houseName, category, title, body, createdAt, read } = notification;
  const isElsewhere = useCurrentHouse((current) => current.houseId !== houseId);
  const time = formatAgo(createdAt);
  const { icon, tone } = CATEGORY_LOOKS[category];

  function open(): void {
    if (!read && category !== 'chat') markSeen({ id });
    openNotice(notification);
  }

  return (
    <Row
      icon={icon}
      tone={read ? 'neutral' : tone}
      title={title}
      subtitle={body}
      trailing={read ? undefined : <Badge label={t('inbox.unread')} />}
      onPress={open}
    >
      <Label variant="caption" tone="muted">
        {isElsewhere ? t('inbox.houseAndTime', { house: houseName, time }) : time}
      </Label>
    </Row>
  );
}
