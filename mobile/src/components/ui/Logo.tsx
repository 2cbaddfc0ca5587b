import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import logo from '../../../assets/logo.png';

interface LogoProps {
  size?: number;
  onLoadEnd?: () => void;
}

/** Decoration: the app's name stands beside it. */
export function Logo({ size = 72, onLoadEnd }: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={logo}
        fadeDuration={0}
        onLoadEnd={onLoadEnd}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
