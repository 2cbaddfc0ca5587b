import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';

const BUBBLES = [
  { width: '58%' },
  { width: '40%' },
  { width: '52%', alignSelf: 'flex-end' },
  { width: '70%' },
  { width: '36%', alignSelf: 'flex-end' },
] as const;

export function ChatSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.thread}>
      {BUBBLES.map((shape) => (
        <View key={shape.width} style={[styles.bubble, shape]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radius, size, space }: Theme) =>
  StyleSheet.create({
    thread: { flex: 1, justifyContent: 'flex-end', gap: space.md },
    bubble: { height: size.target, borderRadius: radius.lg, backgroundColor: colors.divider },
  });
