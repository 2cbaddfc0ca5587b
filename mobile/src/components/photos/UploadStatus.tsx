import type { ReactElement } from 'react';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { t } from '../../locales';
import { Label } from '../ui/Label';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

/** How far an upload has come, or why it failed. */
export function UploadStatus({ upload }: { upload: PhotoUpload }): ReactElement {
  const { progress, error, retry } = upload;
  if (progress !== undefined) {
    return (
      <>
        <Label aria-hidden variant="small" tone="muted">
          {t('photos.uploading')}
        </Label>
        <ProgressBar label={t('photos.uploading')} value={progress} />
      </>
    );
  }
  return (
    <Notice
      title={t('photos.failed')}
      message={error}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
