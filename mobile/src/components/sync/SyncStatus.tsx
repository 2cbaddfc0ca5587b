import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '../../api/queryClient';
import { useClock } from '../../hooks/useClock';
import { useHasLasted } from '../../hooks/useHasLasted';
import { formatAgo, t } from '../../locales';
import { useConnection } from '../../stores/connection';
import { useStyles, type Theme } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';

const SLOW_AFTER_MS = 2000;

/** The age of the oldest answer in use. */
function lastSynced(now: Date): string {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean);
  return formatAgo(Math.min(now.getTime(), ...times), now.getTime());
}

function Banner({ offline }: { offline: boolean }): ReactElement {
  const styles = useStyles(createStyles);
  const ago = useClock(lastSynced);
  return (
    <View role="status" style={styles.banner}>
      <Icon name={offline ? 'cloud-offline-outline' : 'sync-outline'} size={16} tone="warning" />
      <Label variant="smallStrong" tone="warning" style={styles.text}>
        {t(offline ? 'sync.offline' : 'sync.slow', { ago })}
      </Label>
    </View>
  );
}

/** Says how old the screen is whenever the server is out of reach or slow to answer. */
export function SyncStatus(): ReactElement | null {
  const reachable = useConnection((connection) => connection.reachable);
  const slow = useHasLasted(useIsFetching() > 0, SLOW_AFTER_MS);
  return reachable && !slow ? null : <Banner offline={!reachable} />;
}

const createStyles = ({ colors, gutter, radius, space }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      marginHorizontal: gutter,
      marginBottom: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: 6,
      borderRadius: radius.md,
      backgroundColor: colors.warning.soft,
    },
    text: { flexShrink: 1 },
  });
