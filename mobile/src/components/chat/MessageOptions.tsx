import type { ReactElement } from 'react';
import { removeMessage } from '../../api/messagesApi';
import { useHouse } from '../../hooks/useHouse';
import { formatMoment, t } from '../../locales';
import { copyText } from '../../services/clipboard';
import { confirm } from '../ui/confirm';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { toastError } from '../ui/toast';
import type { ChatEntry } from './chatRows';

interface MessageOptionsProps {
  entry: ChatEntry;
  onClose: () => void;
}

export function MessageOptions({ entry, onClose }: MessageOptionsProps): ReactElement {
  const { house, me, nameOf } = useHouse();
  const { id, senderId, text, sentAt } = entry;

  function copy(): void {
    onClose();
    copyText(text).catch(toastError);
  }

  async function remove(messageId: string): Promise<void> {
    const confirmed = await confirm({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteWarning'),
      confirmLabel: t('chat.deleteConfirm'),
      destructive: true,
    });
    if (confirmed) await removeMessage(house.id, messageId).then(onClose, toastError);
  }

  return (
    <Sheet title={nameOf(senderId)} onClose={onClose}>
      <Group form label={formatMoment(sentAt)}>
        <Label selectable numberOfLines={6}>
          {text || t('photos.photo')}
        </Label>
      </Group>
      {text ? (
        <Group>
          <Row icon="copy-outline" title={t('chat.copy')} trailing={null} onPress={copy} />
        </Group>
      ) : null}
      {id && senderId === me.userId ? (
        <Group tone="danger">
          <Row
            icon="trash-outline"
            destructive
            title={t('chat.delete')}
            onPress={() => remove(id)}
          />
        </Group>
      ) : null}
    </Sheet>
  );
}
