import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { size } from '../../theme';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';
import type { OlderMessages } from './useThread';

/** What stands above the oldest loaded message. Every state is as tall, so nothing jumps. */
export function HistoryEdge({ exist, isPaused, isPending, load }: OlderMessages): ReactElement {
  return (
    <View style={styles.edge}>
      {exist && !isPaused ? (
        <Button
          compact
          variant="plain"
          label={t('chat.loadOlder')}
          loading={isPending}
          onPress={load}
        />
      ) : (
        <Label variant="small" tone="muted" align="center">
          {t(exist ? 'chat.olderOffline' : 'chat.beginning')}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ edge: { minHeight: size.target, justifyContent: 'center' } });
