import { Animated, StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, space } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { goBack } from '../Screen';
import { Text } from '../Text';

interface Props {
  title: string;
  top: number;
  scrollY: Animated.Value;
  /** The scroll position at which text would reach the buttons. */
  solidAt: number;
  onShare: () => void;
}

const FADE_DISTANCE = 40;

/** Two buttons over the picture, which become a titled bar before any text passes under them. */
export function EventBar({ title, top, scrollY, solidAt, onShare }: Props) {
  const styles = useStyles();
  const opacity = scrollY.interpolate({
    inputRange: [solidAt - FADE_DISTANCE, solidAt],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View style={[styles.bar, { top }]}>
      <Animated.View
        aria-hidden
        testID="event-bar"
        style={[StyleSheet.absoluteFill, styles.ground, { opacity }]}
      >
        <Text variant="strong" numberOfLines={1} isCentered>
          {title}
        </Text>
      </Animated.View>
      <IconButton isFloating icon="chevron-back" label="Back" onPress={goBack} />
      <IconButton isFloating icon="share-outline" label="Share" onPress={onShare} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
  ground: {
    justifyContent: 'center',
    paddingHorizontal: HEADER_HEIGHT + space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
