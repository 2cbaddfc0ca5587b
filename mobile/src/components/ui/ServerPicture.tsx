import type { PhotoSize } from '@evenhouse/core/contracts/photos';
import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { Picture } from './Picture';

interface ServerPictureProps extends Pick<ImageProps, 'style'> {
  /** An `avatarUrl` or an `imageUrl`. */
  url: string;
  size?: PhotoSize;
}

/** A picture from our server that only decorates the text beside it. */
export function ServerPicture({ url, size = 'full', style }: ServerPictureProps): ReactElement {
  const source = usePhotoSource(url, size);
  return <Picture source={source} recyclingKey={url} accessibilityLabel="" style={style} />;
}
