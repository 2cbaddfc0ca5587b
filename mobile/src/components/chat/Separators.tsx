import { dateToDay, daysBetween } from '@evenhouse/core/dates/days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Label } from '../ui/Label';

function dayLabel(day: string): string {
  const today = dateToDay(new Date());
  if (day === today) return t('common.today');
  if (daysBetween(day, today) === 1) return t('common.yesterday');
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'medium');
}

export function DaySeparator({ day }: { day: string }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Label variant="overline" tone="muted" level={2} align="center" style={styles.day}>
      {dayLabel(day)}
    </Label>
  );
}

export function UnreadSeparator(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Label variant="overline" tone="brand">
        {t('chat.newMessages')}
      </Label>
      <View style={styles.rule} />
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    day: { paddingTop: space.lg },
    unread: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.md },
    rule: { flex: 1, height: 1, backgroundColor: colors.brand.fill },
  });
