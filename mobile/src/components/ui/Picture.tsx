import type { ImageProps } from 'expo-image';
import { View } from 'react-native';
import { lazyComponent } from './lazyComponent';

/** expo-image, fetched when the first picture shows. A static import anywhere would undo that. */
export const Picture = lazyComponent<ImageProps>(
  async () => (await import('expo-image')).Image,
  (_status, { style }) => <View style={style} />,
);
