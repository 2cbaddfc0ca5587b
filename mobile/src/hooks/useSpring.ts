import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** A value that springs to `target`, for transforms and opacity. It starts at `from`. */
export function useSpring(target: number, from: number = target): Animated.Value {
  const still = useReducedMotion();
  const [value] = useState(() => new Animated.Value(still ? target : from));
  useEffect(() => {
    if (still) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      stiffness: 320,
      damping: 28,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [still, target, value]);
  return value;
}
