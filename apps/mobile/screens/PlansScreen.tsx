import { formatWhen } from '@arts-events/domain/display';
import { arrangePlans, type Plan } from '@arts-events/domain/plans';
import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AccountGate } from '../components/AccountGate';
import { CalendarChangeBanner } from '../components/calendar/CalendarChangeBanner';
import { DayHeading } from '../components/DayHeading';
import { EmptyState } from '../components/EmptyState';
import { EventCard } from '../components/events/EventCard';
import { listStyles } from '../components/events/EventList';
import { Screen } from '../components/Screen';
import { selectCalendarLinks, selectReactions } from '../store/account';
import { selectNow } from '../store/clock';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadAccount } from '../store/queue';
import { space } from '../theme/scales';

const selectPlans = createSelector(
  [selectReactions, selectCalendarLinks, selectNow],
  (reactions, links, now) => {
    const liked = reactions.filter(({ kind }) => kind === 'like').map(({ event }) => event);
    return arrangePlans(liked, links, now);
  },
);

export function PlansScreen() {
  const dispatch = useAppDispatch();
  const plans = useAppSelector(selectPlans);

  // Each like and link carries a copy of its event, which may have been cancelled since.
  useEffect(() => void dispatch(loadAccount()), [dispatch]);

  return (
    <Screen title="My plans" scrolls={false}>
      <AccountGate hint="Events that you like or add to your calendar are kept here, day by day.">
        <FlatList
          data={plans}
          keyExtractor={({ event, date }) => `${event.id} ${date}`}
          renderItem={({ item, index }) => (
            <PlanRow plan={item} opensDay={plans[index - 1]?.date !== item.date} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="calendar-outline"
              title="No plans yet"
              hint="Like an event or add it to your calendar, and it shows up here."
              action={{ label: 'Browse the feed', onPress: () => router.dismissTo('/') }}
            />
          }
          contentContainerStyle={listStyles.content}
        />
      </AccountGate>
    </Screen>
  );
}

function PlanRow({
  plan: { event, date, times, isInCalendar },
  opensDay,
}: {
  plan: Plan;
  opensDay: boolean;
}) {
  const when = formatWhen(event, times);
  return (
    <View style={[styles.row, opensDay && styles.first]}>
      {opensDay && <DayHeading date={date} />}
      {isInCalendar && <CalendarChangeBanner event={event} date={date} />}
      <EventCard event={event} when={isInCalendar ? `${when} · In your calendar` : when} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm }, first: { marginTop: space.sm } });
