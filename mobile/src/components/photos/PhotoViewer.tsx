import { useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { t } from '../../locales';
import { space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Picture } from '../ui/Picture';

/** Enough to read the small print of a receipt. */
const ZOOM = 2.5;

interface PhotoViewerProps {
  url: string;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({ url, label, onClose }: PhotoViewerProps): ReactElement {
  const source = usePhotoSource(url, 'full');
  const screen = useWindowDimensions();
  const top = useSafeAreaInsets().top + space.md;
  const [loaded, setLoaded] = useState<{ width: number; height: number }>();
  const [failed, setFailed] = useState(false);
  const [zoomed, setZoomed] = useState(false);

  const { width, height } = loaded ?? screen;
  const scale = Math.min(screen.width / width, screen.height / height) * (zoomed ? ZOOM : 1);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.darkroom}>
        {!loaded && !failed && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color="white"
            style={StyleSheet.absoluteFill}
          />
        )}
        {failed ? (
          <View style={styles.notice}>
            <Notice
              message={t('photos.unavailable')}
              action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
            />
          </View>
        ) : (
          <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
            <ScrollView
              nestedScrollEnabled
              tabIndex={0}
              contentContainerStyle={[styles.grow, styles.centre]}
            >
              <Picture
                source={source}
                accessibilityLabel={label}
                contentFit="contain"
                allowDownscaling={false}
                onLoad={(event) => setLoaded(event.source)}
                onError={() => setFailed(true)}
                style={{ width: Math.floor(width * scale), height: Math.floor(height * scale) }}
              />
            </ScrollView>
          </ScrollView>
        )}
        <View style={[styles.controls, { top }]}>
          <IconButton
            variant="tinted"
            tone="neutral"
            icon={zoomed ? 'contract' : 'expand'}
            label={t(zoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton
            variant="tinted"
            tone="neutral"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  darkroom: { flex: 1, justifyContent: 'center', backgroundColor: 'black' },
  grow: { flexGrow: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  notice: { padding: space.xl },
  controls: { position: 'absolute', right: space.md, flexDirection: 'row', gap: space.xs },
});
