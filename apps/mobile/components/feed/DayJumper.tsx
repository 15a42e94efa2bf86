import { formatDate } from '@arts-events/domain/display';
import type { FeedDay } from '@arts-events/domain/feed/arrange';
import type { CalendarDate } from '@arts-events/domain/records';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadNextPage } from '../../store/load-feed';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SettingsGroup, SettingsRow } from '../Settings';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { countOf } from '../wording';
import { selectNextFrom } from './usePaging';

interface Props {
  days: FeedDay[];
  onJump: (date: CalendarDate) => void;
}

const summaryOf = ({ events, runningNow }: FeedDay) =>
  events.length === 0 ? `${runningNow.length} running` : countOf(events.length, 'event');

function DayList({ days, onJump }: Props) {
  const dispatch = useAppDispatch();
  const nextFrom = useAppSelector(selectNextFrom);
  const isLoading = useAppSelector((state) => state.feed.loading !== null);
  return (
    <>
      <SettingsGroup>
        {days.map((day) => (
          <SettingsRow
            key={day.date}
            label={formatDate(day.date, 'EEEE, MMM d')}
            trailing={
              <Text variant="caption" color="muted">
                {summaryOf(day)}
              </Text>
            }
            onPress={() => onJump(day.date)}
          />
        ))}
      </SettingsGroup>
      {nextFrom && (
        <Button
          variant="outlined"
          label="Later days"
          isBusy={isLoading}
          onPress={() => void dispatch(loadNextPage())}
        />
      )}
    </>
  );
}

/** Saturday can be hundreds of cards away. */
export function DayJumper({ days, onJump }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  if (days.length < 2) return null;

  function jump(date: CalendarDate) {
    setIsOpen(false);
    onJump(date);
  }

  return (
    <>
      <IconButton icon="calendar-outline" label="Go to a day" onPress={() => setIsOpen(true)} />
      <Sheet title="Go to a day" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DayList days={days} onJump={jump} />
      </Sheet>
    </>
  );
}
