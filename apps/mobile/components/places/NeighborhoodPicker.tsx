import { REGION_LABELS } from '@arts-events/domain/display';
import { type Neighborhood, REGIONS } from '@arts-events/domain/records';
import { StyleSheet, View } from 'react-native';
import { withItems } from '../../store/choices';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/scales';
import { Chip, ChipWrap } from '../Chip';
import { SettingsGroup, SwitchRow } from '../Settings';
import { byName } from '../wording';

interface Props {
  pickedIds: string[];
  onChange: (pickedIds: string[]) => void;
}

export function NeighborhoodChips({
  neighborhoods,
  pickedIds,
  onChange,
}: Props & { neighborhoods: Neighborhood[] }) {
  return (
    <View style={styles.chips}>
      <ChipWrap>
        {neighborhoods.map(({ id, name }) => {
          const isPicked = pickedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isActive={isPicked}
              onPress={() => onChange(withItems(pickedIds, [id], !isPicked))}
            />
          );
        })}
      </ChipWrap>
    </View>
  );
}

/** Every neighborhood by region, with a switch that takes a whole region at once. */
export function NeighborhoodPicker({ pickedIds, onChange }: Props) {
  const all = useAppSelector((state) => state.catalog.neighborhoods);
  return REGIONS.map((region) => {
    const neighborhoods = all.filter((one) => one.region === region).sort(byName);
    const ids = neighborhoods.map(({ id }) => id);
    const count = ids.filter((id) => pickedIds.includes(id)).length;
    if (ids.length === 0) return null;
    return (
      <SettingsGroup key={region}>
        <SwitchRow
          label={`All of ${REGION_LABELS[region]}`}
          subtitle={`${count} of ${ids.length} chosen`}
          isOn={count === ids.length}
          onChange={(isOn) => onChange(withItems(pickedIds, ids, isOn))}
        />
        <NeighborhoodChips
          neighborhoods={neighborhoods}
          pickedIds={pickedIds}
          onChange={onChange}
        />
      </SettingsGroup>
    );
  });
}

const styles = StyleSheet.create({ chips: { padding: space.md } });
