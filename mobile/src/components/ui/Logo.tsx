import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import logo from '../../../assets/logo.png';

/** Decoration: the app's name stands beside it. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={logo} style={{ width: size, height: size }} />
    </View>
  );
}
