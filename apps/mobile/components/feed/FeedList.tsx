import type { CalendarDate } from '@arts-events/domain/records';
import { useScrollToTop } from 'expo-router';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  type ViewToken,
} from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/scales';
import { useTheme } from '../../theme/theme';
import { FeedRowView, rowHeight } from './FeedRowView';
import type { FeedRow } from './rows';

export interface FeedListHandle {
  /** To the top if there is no such day. */
  jumpTo(date: CalendarDate | null): void;
}

interface Props {
  ref: Ref<FeedListHandle>;
  rows: FeedRow[];
  /** Under the rows, or in their place if there are none. */
  ending: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onToggleRunning: (date: CalendarDate) => void;
  /** Must keep its identity. */
  onVisibleDates: (dates: CalendarDate[]) => void;
}

const ANY_PART_VISIBLE = { itemVisiblePercentThreshold: 1 };
/** Days above the screen are re-ranked too, and change height. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 0 };

export function FeedList({
  ref,
  rows,
  ending,
  isRefreshing,
  onRefresh,
  onToggleRunning,
  onVisibleDates,
}: Props) {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const list = useRef<FlatList<FeedRow>>(null);
  useScrollToTop(list);

  const { offsets, dayIndices } = useMemo(() => {
    let end = 0;
    return {
      offsets: [0, ...rows.map((row) => (end += rowHeight(row, fontScale)))],
      dayIndices: rows.flatMap(({ kind }, index) => (kind === 'day' ? [index] : [])),
    };
  }, [rows, fontScale]);

  useImperativeHandle(ref, () => ({
    jumpTo(date) {
      const offset = offsets[rows.findIndex((row) => row.kind === 'day' && row.date === date)] ?? 0;
      list.current?.scrollToOffset({ offset, animated: false });
    },
  }));

  const noteVisible = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<FeedRow>[] }) =>
      onVisibleDates([...new Set(viewableItems.map(({ item }) => item.date))]),
    [onVisibleDates],
  );

  return (
    <FlatList
      ref={list}
      testID="feed"
      data={rows}
      renderItem={({ item }) => (
        <FeedRowView row={item} fontScale={fontScale} onToggleRunning={onToggleRunning} />
      )}
      getItemLayout={(_, index) => {
        const [offset = 0, next = 0] = [offsets[index], offsets[index + 1]];
        return { index, offset, length: next - offset };
      }}
      stickyHeaderIndices={dayIndices}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      // Clipping and sticky headers do not get along on Android.
      removeClippedSubviews={false}
      maintainVisibleContentPosition={KEEP_PLACE}
      viewabilityConfig={ANY_PART_VISIBLE}
      onViewableItemsChanged={noteVisible}
      scrollEventThrottle={16}
      contentContainerStyle={styles.grows}
      ListFooterComponent={ending}
      ListFooterComponentStyle={rows.length === 0 && styles.grows}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
