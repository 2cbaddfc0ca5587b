import type { ReactElement } from 'react';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { t } from '../../locales';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface PhotoSourceSheetProps {
  title: string;
  upload: PhotoUpload;
  onRemove?: () => void;
}

export function PhotoSourceSheet({
  title,
  upload,
  onRemove,
}: PhotoSourceSheetProps): ReactElement | null {
  if (!upload.choosing) return null;
  const remove = (): void => {
    upload.stopChoosing();
    upload.cancel();
    onRemove?.();
  };
  return (
    <Sheet title={title} onClose={upload.stopChoosing}>
      <Group>
        <Row
          icon="camera-outline"
          title={t('photos.camera')}
          onPress={() => upload.pick('camera')}
        />
        <Row
          icon="images-outline"
          tone="info"
          title={t('photos.library')}
          onPress={() => upload.pick('library')}
        />
        {onRemove && (
          <Row destructive icon="trash-outline" title={t('photos.remove')} onPress={remove} />
        )}
      </Group>
    </Sheet>
  );
}
