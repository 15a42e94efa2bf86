import type { Choices, Venue } from '@arts-events/domain/records';
import { createNameSearch } from '@arts-events/domain/search';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectVenues } from '../../store/catalog';
import { stanceOn, withStance } from '../../store/choices';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/scales';
import { Button } from '../Button';
import { Chip, ChipWrap } from '../Chip';
import { EmptyState } from '../EmptyState';
import { SearchBar } from '../SearchBar';
import { SettingsGroup } from '../Settings';
import { Text } from '../Text';
import { byName } from '../wording';
import { NeighborhoodChips, NeighborhoodPicker } from './NeighborhoodPicker';
import { VenueStanceButtons } from './VenueStanceButtons';

const VENUES_AT_A_TIME = 25;

interface Props {
  choices: Choices;
  onChange: (choices: Choices) => void;
}

function VenueList({ venues, choices, onChange }: Props & { venues: Venue[] }) {
  const neighborhoods = useAppSelector((state) => state.catalog.neighborhoods);
  const [count, setCount] = useState(VENUES_AT_A_TIME);
  return (
    <>
      <SettingsGroup title="Venues">
        {venues.slice(0, count).map((venue) => (
          <View key={venue.id} style={styles.venue}>
            <View style={styles.name}>
              <Text variant="strong">{venue.name}</Text>
              <Text variant="caption" color="muted">
                {neighborhoods.find(({ id }) => id === venue.neighborhoodId)?.name}
              </Text>
            </View>
            <VenueStanceButtons
              venue={venue}
              stance={stanceOn(choices, venue.id)}
              onChange={(stance) => onChange(withStance(choices, venue.id, stance))}
            />
          </View>
        ))}
      </SettingsGroup>
      {venues.length > count && (
        <Button
          variant="outlined"
          label="Show more venues"
          onPress={() => setCount(count + VENUES_AT_A_TIME)}
        />
      )}
    </>
  );
}

/** Followed and avoided venues lead, as they were on opening: a tap must not move its own row. */
function AllVenues(props: Props) {
  const venues = useAppSelector(selectVenues);
  const [atFirst] = useState(props.choices);
  const sorted = useMemo(() => {
    const rank = ({ id }: Venue) => (stanceOn(atFirst, id) ? 0 : 1);
    return [...venues].sort((a, b) => rank(a) - rank(b) || byName(a, b));
  }, [venues, atFirst]);
  return <VenueList venues={sorted} {...props} />;
}

const pickerProps = ({ choices, onChange }: Props) => ({
  pickedIds: choices.neighborhoodIds,
  onChange: (neighborhoodIds: string[]) => onChange({ ...choices, neighborhoodIds }),
});

function Matches({ query, ...props }: Props & { query: string }) {
  const allVenues = useAppSelector(selectVenues);
  const allNeighborhoods = useAppSelector((state) => state.catalog.neighborhoods);
  const venues = useMemo(() => createNameSearch(allVenues), [allVenues])(query);
  const neighborhoods = useMemo(
    () => createNameSearch(allNeighborhoods),
    [allNeighborhoods],
  )(query);
  if (venues.length + neighborhoods.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No place by that name"
        hint="Try a shorter part of it."
      />
    );
  }
  return (
    <>
      {neighborhoods.length > 0 && (
        <SettingsGroup title="Neighborhoods">
          <NeighborhoodChips neighborhoods={neighborhoods} {...pickerProps(props)} />
        </SettingsGroup>
      )}
      {venues.length > 0 && <VenueList venues={venues} {...props} />}
    </>
  );
}

const LISTS = ['Neighborhoods', 'Venues'] as const;

export function PlacesEditor(props: Props) {
  const [query, setQuery] = useState('');
  const [list, setList] = useState<(typeof LISTS)[number]>('Neighborhoods');
  return (
    <>
      <SearchBar label="Find a venue or area" value={query} onChangeText={setQuery} />
      {query.trim() !== '' ? (
        <Matches query={query} {...props} />
      ) : (
        <>
          <ChipWrap>
            {LISTS.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                isActive={list === name}
                onPress={() => setList(name)}
              />
            ))}
          </ChipWrap>
          {list === 'Venues' ? (
            <AllVenues {...props} />
          ) : (
            <NeighborhoodPicker {...pickerProps(props)} />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  venue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
