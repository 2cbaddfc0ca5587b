import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { discardItem, retryItem, type OutboxItem } from '../../stores/outbox';
import { space } from '../../theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';
import { toast, toastError } from '../ui/toast';

interface PendingStateProps {
  item: OutboxItem;
  onEdit?: () => void;
}

/** A badge while an item waits; its reason and three buttons once it is refused. */
export function PendingState({ item, onEdit }: PendingStateProps): ReactElement | null {
  if (item.status === 'sent') return null;
  if (item.status === 'pending')
    return <Badge tone="warning" icon="time-outline" label={t('sync.pending')} />;
  const discard = (): void =>
    void discardItem(item).then(
      () => toast({ message: t('sync.discarded'), undo: () => retryItem(item) }),
      toastError,
    );
  return (
    <View style={styles.refusal}>
      <Label variant="small" tone="danger" role="alert">
        {t('sync.refused', { reason: item.reason ?? '' })}
      </Label>
      <View style={styles.actions}>
        <Button
          compact
          variant="tinted"
          label={t('common.retry')}
          onPress={() => retryItem(item).catch(toastError)}
        />
        {onEdit && <Button compact variant="tinted" label={t('common.edit')} onPress={onEdit} />}
        <Button
          compact
          variant="tinted"
          tone="danger"
          label={t('common.discard')}
          onPress={discard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
