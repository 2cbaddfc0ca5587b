import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbProps {
  /** A `photoUrl`. */
  url: string;
  label?: string;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A photo's thumbnail, which opens it full screen. */
export function PhotoThumb({
  url,
  label = t('photos.photo'),
  onLongPress,
  style,
}: PhotoThumbProps): ReactElement {
  const styles = useStyles(createStyles);
  const source = usePhotoSource(url, 'thumbnail');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setOpen(true)}
        onLongPress={onLongPress}
        style={[styles.thumb, style]}
      >
        <Icon name="image-outline" size={24} tone="muted" />
        <Picture key={url} source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      </Touchable>
      {open && <PhotoViewer url={url} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    thumb: {
      width: 220,
      maxWidth: '100%',
      aspectRatio: 4 / 3,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.md,
      backgroundColor: colors.neutral.soft,
    },
  });
