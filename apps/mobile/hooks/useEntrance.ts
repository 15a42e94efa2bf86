import { useState } from 'react';
import { Animated, Easing } from 'react-native';
import { USE_NATIVE_DRIVER, useMotion } from './useMotion';

/** A style that fades a view in while it travels from `fromY` points below its place. */
export function useEntrance(fromY: number) {
  const [motion] = useState(() => {
    const progress = new Animated.Value(0);
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [fromY, 0] });
    return {
      style: { opacity: progress, transform: [{ translateY }] },
      skip: () => progress.setValue(1),
      animation: Animated.timing(progress, {
        toValue: 1,
        duration: 300,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: USE_NATIVE_DRIVER,
      }),
    };
  });
  useMotion(motion);
  return motion.style;
}
