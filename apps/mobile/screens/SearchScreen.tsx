import type { SearchResponse } from '@arts-events/domain/api';
import { isEmptyFilter, NO_FILTER } from '@arts-events/domain/filters';
import type { Filter } from '@arts-events/domain/records';
import { MAX_SEARCH_LENGTH } from '@arts-events/domain/search';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { EventList, listStyles } from '../components/events/EventList';
import { FilterChips } from '../components/filters/FilterChips';
import { Loadable } from '../components/Loadable';
import { Screen } from '../components/Screen';
import { SearchBar } from '../components/SearchBar';
import { SettingsGroup, SettingsRow } from '../components/Settings';
import { useSearch } from '../hooks/useSearch';
import { space } from '../theme/scales';

const MAX_VENUES_ABOVE_EVENTS = 3;

export function SearchScreen() {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const query = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const { results, isFromCache, error, retry } = useSearch(query, filter);
  return (
    <Screen title="Search" isTab scrolls={false}>
      <View style={styles.bar}>
        <SearchBar label="Titles, performers or venues" value={text} onChangeText={setText} />
      </View>
      {query === '' ? (
        <ScrollView contentContainerStyle={listStyles.content}>
          <EmptyState
            icon="search-outline"
            title="Find something to go to"
            hint="Search every date by title, performer, venue or genre. The spelling needn’t be exact."
          />
        </ScrollView>
      ) : (
        <>
          <FilterChips filter={filter} onChange={setFilter} />
          {isFromCache && results && (
            <Banner
              isInset
              icon="time-outline"
              message="Only the next 14 days were searched."
              action={{ label: 'Retry', onPress: retry }}
            />
          )}
          <Loadable isInset data={results} error={error} onRetry={retry}>
            {(found) => (
              <Results found={found} filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />
            )}
          </Loadable>
        </>
      )}
    </Screen>
  );
}

interface ResultsProps {
  found: SearchResponse;
  filter: Filter;
  onClearFilter: () => void;
}

function Results({ found, filter, onClearFilter }: ResultsProps) {
  const { events } = found;
  const venues = events.length > 0 ? found.venues.slice(0, MAX_VENUES_ABOVE_EVENTS) : found.venues;

  const venueRows = (
    <SettingsGroup title="Venues">
      {venues.map(({ id, name, addressText }) => (
        <SettingsRow
          key={id}
          icon="location-outline"
          label={name}
          subtitle={addressText}
          onPress={() => router.push(`/venues/${id}`)}
        />
      ))}
    </SettingsGroup>
  );
  const empty = !isEmptyFilter(filter) ? (
    <EmptyState
      icon="funnel-outline"
      title="Nothing fits these filters"
      action={{ label: 'Clear filters', onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title="No events found"
      hint="Try fewer words, or a performer’s or venue’s name."
    />
  );
  return <EventList events={events} header={venues.length > 0 ? venueRows : null} empty={empty} />;
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
