import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from './useKeyboard';

/** The room that the phone's home bar needs; none while the keyboard covers it. */
export function useHomeBarSpace(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardOpen() ? 0 : bottom;
}
