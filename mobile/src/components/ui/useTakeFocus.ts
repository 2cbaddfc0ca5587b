import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** For a sheet or a dialog: the field underneath stops taking keys, and its keyboard closes. */
export function useTakeFocus(): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}
