import { Dimensions, Keyboard, Platform, type KeyboardEvent } from 'react-native';
import { create } from 'zustand';

// Only iOS announces the keyboard before it moves.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** `top` is the keyboard's distance from the top of the screen, and null while it is closed. */
export const useKeyboard = create<{ top: number | null }>((set) => {
  const move = (event: KeyboardEvent, top: number | null): void => {
    Keyboard.scheduleLayoutAnimation(event);
    set({ top });
  };
  Keyboard.addListener(`keyboard${TENSE}Show`, (event) => {
    const { screenY, height } = event.endCoordinates;
    // iOS reports a position of 0 to those who prefer cross-fade transitions.
    move(event, screenY || Dimensions.get('screen').height - height);
  });
  Keyboard.addListener(`keyboard${TENSE}Hide`, (event) => move(event, null));
  return { top: null };
});

export function useKeyboardOpen(): boolean {
  return useKeyboard(({ top }) => top !== null);
}
