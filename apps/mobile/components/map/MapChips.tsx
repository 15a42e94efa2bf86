import { FEED_PAGE_DAYS } from '@arts-events/domain/api';
import { formatDate } from '@arts-events/domain/display';
import { RADII } from '@arts-events/domain/geo';
import type { CalendarDate } from '@arts-events/domain/records';
import { datesFrom } from '@arts-events/domain/time';
import { useState } from 'react';
import { selectToday } from '../../store/clock';
import { useAppSelector } from '../../store/hooks';
import { Chip, ChipRow } from '../Chip';
import { CheckRow, SettingsGroup } from '../Settings';
import { Sheet } from '../Sheet';

interface Props {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
  /** False with no position, which leaves the distance chips out. */
  hasRadius: boolean;
  radiusMeters: number | null;
  onRadiusChange: (meters: number | null) => void;
}

export function MapChips({ date, onDateChange, hasRadius, radiusMeters, onRadiusChange }: Props) {
  const today = useAppSelector(selectToday);
  const [isPickingDay, setIsPickingDay] = useState(false);
  const dayLabel = date === today ? 'Today' : formatDate(date, 'EEE, MMM d');

  function pickDay(day: CalendarDate) {
    setIsPickingDay(false);
    onDateChange(day);
  }

  return (
    <>
      <ChipRow>
        <Chip
          isActive
          icon="calendar-outline"
          trailingIcon="chevron-down"
          label={dayLabel}
          accessibilityLabel={`Day: ${dayLabel}`}
          onPress={() => setIsPickingDay(true)}
        />
        {hasRadius &&
          RADII.map(({ meters, label }, index) => (
            <Chip
              key={meters}
              role="checkbox"
              label={label}
              icon={index === 0 ? 'walk' : undefined}
              isActive={meters === radiusMeters}
              onPress={() => onRadiusChange(meters === radiusMeters ? null : meters)}
            />
          ))}
      </ChipRow>
      <Sheet title="Pick a day" isOpen={isPickingDay} onClose={() => setIsPickingDay(false)}>
        <SettingsGroup>
          {datesFrom(today, FEED_PAGE_DAYS).map((day) => (
            <CheckRow
              key={day}
              role="radio"
              label={day === today ? 'Today' : formatDate(day)}
              isOn={day === date}
              onChange={() => pickDay(day)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
