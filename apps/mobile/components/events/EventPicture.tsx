import type { EventSummary } from '@arts-events/domain/records';
import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { urlOf } from '../../api/client';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { CATEGORY_ICONS } from './category-icons';

interface Props {
  event: Pick<EventSummary, 'id' | 'category' | 'imageUrl'>;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

const seedOf = (id: string) =>
  [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 7);

/** A disc whose place depends on the event, so that a column of tiles does not repeat itself. */
function discStyle(seed: number, size: number, edge: 'top' | 'bottom'): ViewStyle {
  const across = { left: `${(seed % 11) * 10}%`, marginLeft: -size / 2 } as const;
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    [edge]: -size * (0.3 + (seed % 4) / 12),
    ...across,
  };
}

/** The category's tile, with the event's picture over it if there is one and it loads. */
export function EventPicture({ event, iconSize, style }: Props) {
  const { tint, ink } = useTheme().categoryColors[event.category];
  const seed = seedOf(event.id);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint }, style]}>
      <View
        style={[styles.disc, discStyle(seed, iconSize * 2.6, 'top'), { backgroundColor: ink }]}
      />
      <View
        style={[
          styles.disc,
          discStyle(seed + 5, iconSize * 1.8, 'bottom'),
          { backgroundColor: ink },
        ]}
      />
      <Icon name={CATEGORY_ICONS[event.category]} size={iconSize} tint={ink} />
      {event.imageUrl !== null && (
        <Image
          alt=""
          source={urlOf(event.imageUrl)}
          contentFit="cover"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  disc: { position: 'absolute', opacity: 0.09 },
});
