import { View } from 'react-native';
import { shadow, TOUCH_TARGET } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { CATEGORY_ICONS } from '../events/category-icons';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { MapPin } from './map-props';

export const PIN_SIZE = TOUCH_TARGET + 4;

export function PinFace({ pin, isFocused }: { pin: MapPin; isFocused: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.halo]}>
      <View style={[styles.disc, isFocused && styles.filled]}>
        <Icon
          name={CATEGORY_ICONS[pin.category]}
          size={18}
          color={isFocused ? 'onAccent' : 'accent'}
        />
      </View>
      {pin.eventCount > 1 && (
        <View style={styles.badge}>
          <Text variant="tag" color="onInverse" allowFontScaling={false}>
            {pin.eventCount}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterFace({ venueCount }: { venueCount: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.halo]}>
      <View style={[styles.disc, styles.filled]}>
        <Text variant="label" color="onAccent" allowFontScaling={false}>
          {venueCount}
        </Text>
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles((colors) => ({
  frame: { ...centered, width: PIN_SIZE, height: PIN_SIZE, borderRadius: PIN_SIZE / 2 },
  halo: { backgroundColor: `${colors.decoration}44` },
  disc: {
    ...centered,
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  filled: { backgroundColor: colors.accent },
  badge: {
    ...centered,
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.inverse,
  },
}));
