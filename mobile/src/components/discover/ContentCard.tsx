import type { ContentItem } from '@evenhouse/core/contracts/content';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAgo, formatDay, t } from '../../locales';
import { space, useTheme } from '../../theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Label } from '../ui/Label';
import { ServerPicture } from '../ui/ServerPicture';
import { CONTENT_LOOKS } from './contentLook';

interface ContentCardProps {
  item: ContentItem;
  onPress?: () => void;
  children?: ReactNode;
}

export function ContentCard({ item, onPress, children }: ContentCardProps): ReactElement {
  const { colors } = useTheme();
  const look = CONTENT_LOOKS[item.type];
  const highlight = item.discount ?? (item.eventDate && formatDay(item.eventDate, 'weekday'));
  const posted = item.type === 'blog' && item.publishedAt ? formatAgo(item.publishedAt) : null;
  return (
    <Card flush onPress={onPress}>
      {item.imageUrl && (
        <ServerPicture
          url={item.imageUrl}
          style={[styles.picture, { backgroundColor: colors[look.tone].soft }]}
        />
      )}
      <View style={styles.text}>
        <View style={styles.meta}>
          <Badge {...look} label={highlight ?? t(`discover.types.${item.type}`)} />
          <Label variant="caption" tone="muted">
            {item.partner ?? item.place ?? posted}
          </Label>
        </View>
        <Label variant={onPress ? 'heading' : 'title'} level={onPress ? undefined : 2}>
          {item.title}
        </Label>
        <Label variant={onPress ? 'small' : 'body'} tone="muted">
          {item.summary}
        </Label>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 5 / 2 },
  text: { gap: space.xs, padding: space.lg },
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
  },
});
