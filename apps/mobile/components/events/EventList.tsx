import { formatShowing } from '@arts-events/domain/display';
import type { EventSummary } from '@arts-events/domain/records';
import { remainingOccurrences } from '@arts-events/domain/schedule';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { selectReactionsByEvent } from '../../store/account';
import { selectNow } from '../../store/clock';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/scales';
import { EventCard } from './EventCard';

interface Props {
  events: EventSummary[];
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

function nextShowing(event: EventSummary, now: number): string {
  const [next = event.startsAt, ...later] = remainingOccurrences(event, now);
  return formatShowing(event, next) + (later.length > 0 ? ` · ${later.length} more` : '');
}

/** Events from any day, each with its next date. Hidden ones are left out. */
export function EventList({ events, header, empty }: Props) {
  const now = useAppSelector(selectNow);
  const reactions = useAppSelector(selectReactionsByEvent);
  return (
    <FlatList
      data={events.filter(({ id }) => reactions.get(id)?.kind !== 'hide')}
      renderItem={({ item }) => <EventCard event={item} when={nextShowing(item, now)} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
    />
  );
}

export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.sm },
});
