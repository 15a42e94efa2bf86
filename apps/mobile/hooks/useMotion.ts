import { useEffect } from 'react';
import { AccessibilityInfo, type Animated, Platform } from 'react-native';

export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

/** Plays an animation while mounted. Someone who asked for less motion gets `skip` instead. */
export function useMotion(motion: { animation: Animated.CompositeAnimation; skip?: () => void }) {
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (!isMounted) return;
      if (isReduced) motion.skip?.();
      else motion.animation.start();
    });
    return () => {
      isMounted = false;
      motion.animation.stop();
    };
  }, [motion]);
}
