import type { Venue } from '@arts-events/domain/records';
import { StyleSheet, View } from 'react-native';
import type { VenueStance } from '../../store/choices';
import { space } from '../../theme/scales';
import { Chip } from '../Chip';

const STANCES = [
  { value: 'follow', label: 'Follow', icon: 'heart' },
  { value: 'avoid', label: 'Avoid', icon: 'ban' },
] as const;

interface Props {
  venue: Venue;
  stance: VenueStance;
  onChange: (stance: VenueStance) => void;
}

export function VenueStanceButtons({ venue, stance, onChange }: Props) {
  return (
    <View style={styles.row}>
      {STANCES.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          accessibilityLabel={`${label} ${venue.name}`}
          icon={stance === value ? icon : `${icon}-outline`}
          isActive={stance === value}
          onPress={() => onChange(stance === value ? null : value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
