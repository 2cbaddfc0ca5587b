import type { AppNotification } from '@evenhouse/core/contracts/notifications';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { markSeen } from '../../api/notificationsApi';
import { formatAgo, t } from '../../locales';
import { useCurrentHouse } from '../../stores/currentHouse';
import { space } from '../../theme';
import { Badge } from '../ui/Badge';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';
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
      trailing={null}
      onPress={open}
    >
      <View style={styles.when}>
        {!read && <Badge label={t('inbox.unread')} />}
        <Label variant="caption" tone="muted">
          {isElsewhere ? t('inbox.houseAndTime', { house: houseName, time }) : time}
        </Label>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  when: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingTop: 2,
  },
});
