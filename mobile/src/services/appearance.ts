import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { AppearanceOptions } from './appearanceOptions';

/** Makes what the phone draws itself, such as pickers and share sheets, follow the app's theme. */
export function applyAppearance({ choice, colors }: AppearanceOptions): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(colors.surround);
}
