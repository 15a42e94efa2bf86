import type { CalendarDate } from '@arts-events/domain/records';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { DayJumper } from '../components/feed/DayJumper';
import { FeedEnding } from '../components/feed/FeedEnding';
import { FeedList, type FeedListHandle } from '../components/feed/FeedList';
import { buildRows } from '../components/feed/rows';
import { SavedFilterPicker } from '../components/feed/SavedFilterPicker';
import { useFeedDays } from '../components/feed/useFeedDays';
import { usePaging } from '../components/feed/usePaging';
import { useStarters } from '../components/feed/useStarters';
import { describeFilter } from '../components/filters/describe';
import { FilterChips } from '../components/filters/FilterChips';
import { IconButton } from '../components/IconButton';
import { Loadable } from '../components/Loadable';
import { Screen } from '../components/Screen';
import { withItems } from '../store/choices';
import { filterChosen } from '../store/feed';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasFeed } from '../store/ranking';
import { refreshAll } from '../store/sync';
import { shadow, space, TOUCH_TARGET } from '../theme/scales';

export function FeedScreen() {
  const dispatch = useAppDispatch();
  const hasFeed = useAppSelector(selectHasFeed);
  const failure = useAppSelector(({ feed }) =>
    feed.failure?.page === 'first' ? feed.failure : null,
  );
  const list = useRef<FeedListHandle>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [expandedDates, setExpandedDates] = useState<CalendarDate[]>([]);
  const [visibleDates, setVisibleDates] = useState<CalendarDate[]>([]);

  const { days, view, settled, reorder } = useFeedDays(visibleDates);
  const starters = useStarters(view, settled);
  const rows = useMemo(
    () => buildRows(days, expandedDates, starters),
    [days, expandedDates, starters],
  );
  const dayBehind = days.find(({ isBehind }) => isBehind);
  usePaging(days, visibleDates);

  // Each new request scrolls, once the rows that it is about have been laid out.
  const [jump, setJump] = useState<{ date: CalendarDate | null } | null>(null);
  useEffect(() => void (jump && list.current?.jumpTo(jump.date)), [jump]);
  const filterText = describeFilter(view.filter, []);
  useEffect(() => list.current?.jumpTo(null), [filterText]);

  // A list in a hidden tab reports no rows, and is late to report them on return.
  const noteVisible = useCallback(
    (dates: CalendarDate[]) =>
      setVisibleDates((last) => (dates.length === 0 || shallowEqual(last, dates) ? last : dates)),
    [],
  );
  const toggleRunning = useCallback(
    (date: CalendarDate) =>
      setExpandedDates((dates) => withItems(dates, [date], !dates.includes(date))),
    [],
  );

  function refresh() {
    reorder();
    setIsRefreshing(true);
    void dispatch(refreshAll()).finally(() => setIsRefreshing(false));
  }

  function showNewOrder(date: CalendarDate) {
    reorder();
    setJump({ date });
  }

  return (
    <Screen
      isTab
      title="What’s on"
      scrolls={false}
      actions={
        <>
          {/* A browser has no pull to refresh. */}
          {Platform.OS === 'web' && (
            <IconButton
              icon="refresh"
              label="Refresh"
              color={isRefreshing ? 'outline' : 'text'}
              onPress={refresh}
            />
          )}
          <DayJumper days={days} onJump={(date) => setJump({ date })} />
          <IconButton
            icon="sparkles-outline"
            label="Your taste"
            onPress={() => router.push('/taste')}
          />
        </>
      }
    >
      {hasFeed && failure && failure.kind !== 'offline' && (
        <Banner
          isInset
          tone="danger"
          icon="alert-circle-outline"
          message={failure.message}
          action={{ label: 'Retry', onPress: refresh }}
        />
      )}
      <FilterChips
        filter={view.filter}
        onChange={(filter) => dispatch(filterChosen({ filter, savedId: null }))}
      >
        <SavedFilterPicker />
      </FilterChips>
      <Loadable isInset data={hasFeed || null} error={failure} onRetry={refresh}>
        {() => (
          <FeedList
            ref={list}
            rows={rows}
            ending={<FeedEnding isEmpty={rows.length === 0} />}
            isRefreshing={isRefreshing}
            onRefresh={refresh}
            onToggleRunning={toggleRunning}
            onVisibleDates={noteVisible}
          />
        )}
      </Loadable>
      {dayBehind && (
        <View style={styles.floating}>
          <Button
            icon="sparkles"
            label="Update my picks"
            onPress={() => showNewOrder(dayBehind.date)}
            style={styles.pill}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // At the left, clear of the reaction that brought it up.
  floating: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  pill: { minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, boxShadow: shadow.floating },
});
