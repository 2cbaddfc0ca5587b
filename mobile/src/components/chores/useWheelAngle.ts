import type { Chore } from '@evenhouse/core/contracts/chores';
import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { sweepOf } from './wheelGeometry';

interface Position extends Pick<Chore, 'currentIndex' | 'nextDue'> {
  /** Seats turned in all. It keeps counting past a full round, so the wheel never spins back. */
  steps: number;
}

/** Done turns forwards and undo backwards, a whole round if the turn stays with one member. */
function stepsTo(from: Position, { currentIndex, nextDue, rotation }: Chore): number {
  const count = Math.max(rotation.length, 1);
  const ahead = (currentIndex - from.currentIndex + count) % count;
  return nextDue < from.nextDue ? ahead - count : ahead || count;
}

/** How many degrees the wheel has turned to bring the current seat to the top. */
export function useWheelAngle(chore: Chore): Animated.Value {
  const { currentIndex, nextDue } = chore;
  const [position, setPosition] = useState({ currentIndex, nextDue, steps: currentIndex });
  if (position.currentIndex !== currentIndex || position.nextDue !== nextDue) {
    setPosition({ currentIndex, nextDue, steps: position.steps + stepsTo(position, chore) });
  }

  const still = useReducedMotion();
  const target = position.steps * sweepOf(chore.rotation.length);
  // A wheel that has just been chosen settles into place.
  const [angle] = useState(() => new Animated.Value(still ? target : target - 30));

  useEffect(() => {
    if (still) return angle.setValue(target);
    const spin = Animated.spring(angle, {
      toValue: target,
      stiffness: 42,
      damping: 10,
      restDisplacementThreshold: 0.05,
      restSpeedThreshold: 0.5,
      useNativeDriver: Platform.OS !== 'web',
    });
    spin.start();
    return () => spin.stop();
  }, [angle, still, target]);

  return angle;
}
