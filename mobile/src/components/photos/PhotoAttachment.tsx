import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { t } from '../../locales';
import { radius, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { Picture } from '../ui/Picture';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoThumb } from './PhotoThumb';
import { UploadStatus } from './UploadStatus';

interface PhotoAttachmentProps {
  upload: PhotoUpload;
  url: string | null;
  onRemove: () => void;
}

/** A draft's photo while it is chosen, uploaded and attached. Takes no room while there is none. */
export function PhotoAttachment({ upload, url, onRemove }: PhotoAttachmentProps): ReactElement {
  const unfinished = upload.uploading || !!upload.error;
  return (
    <>
      <PhotoSourceSheet title={t('photos.add')} upload={upload} />
      {(!!url || unfinished) && (
        <View style={[styles.row, !!upload.error && styles.failed]}>
          {upload.photo && (
            <Picture source={upload.photo.uri} accessibilityLabel="" style={styles.thumb} />
          )}
          {!upload.photo && !!url && <PhotoThumb url={url} style={styles.thumb} />}
          <View style={styles.status}>
            {unfinished ? <UploadStatus upload={upload} /> : <Label>{t('photos.attached')}</Label>}
          </View>
          <IconButton
            icon="close"
            variant="tinted"
            tone="neutral"
            label={t('photos.remove')}
            onPress={unfinished ? upload.cancel : onRemove}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  failed: { alignItems: 'flex-start' },
  thumb: { width: 56, height: 56, aspectRatio: 1, borderRadius: radius.md },
  status: { flex: 1, gap: space.xs, marginLeft: space.xs },
});
