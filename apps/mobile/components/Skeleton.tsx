import { useState } from 'react';
import { Animated, View } from 'react-native';
import { USE_NATIVE_DRIVER, useMotion } from '../hooks/useMotion';
import { radius, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';

function createPulse() {
  const opacity = new Animated.Value(1);
  const fadeTo = (toValue: number) =>
    Animated.timing(opacity, {
      toValue,
      duration: 700,
      useNativeDriver: USE_NATIVE_DRIVER,
      isInteraction: false,
    });
  return { opacity, animation: Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)])) };
}

/** Pulsing card shapes that stand in for rows on their way. */
export function Skeleton({ count = 4 }: { count?: number }) {
  const styles = useStyles();
  const [pulse] = useState(createPulse);
  useMotion(pulse);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity: pulse.opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.medium]} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: space.md },
  card: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  picture: { width: 88, height: 88, borderRadius: radius.input, backgroundColor: colors.divider },
  lines: { flex: 1, gap: space.md, justifyContent: 'center' },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.divider },
  medium: { width: '70%' },
  short: { width: '40%' },
}));
