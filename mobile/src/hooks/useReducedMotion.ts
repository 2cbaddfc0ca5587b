import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True until `watchReducedMotion` has heard that the device allows motion. */
export const useReducedMotion = create<boolean>(() => true);

export async function watchReducedMotion(): Promise<void> {
  const update = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  update(await AccessibilityInfo.isReduceMotionEnabled());
}
