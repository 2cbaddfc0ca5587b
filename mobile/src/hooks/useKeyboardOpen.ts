import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS announces the keyboard before it moves.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
