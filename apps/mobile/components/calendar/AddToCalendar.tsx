import { calendarChoices } from '@arts-events/domain/plans';
import type { EventSummary, Instant } from '@arts-events/domain/records';
import { isSpan } from '@arts-events/domain/schedule';
import { useState } from 'react';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { addToCalendar, removeFromCalendar } from '../../store/calendar';
import { selectNow } from '../../store/clock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SettingsGroup, SettingsRow } from '../Settings';
import { Sheet } from '../Sheet';
import { choiceLabel } from './choice-label';
import { useCalendarAccess } from './useCalendarAccess';
import { useCalendarEntries } from './useCalendarEntries';

/** Draws nothing for an event that is over or cancelled. */
export function AddToCalendar({ event }: { event: EventSummary }) {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { withAccess, deniedDialog } = useCalendarAccess();
  const entries = useCalendarEntries(event.id);
  const choices = calendarChoices(event, useAppSelector(selectNow));
  const [isChoosing, setIsChoosing] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  const [first] = choices;
  if (!first) return null;
  const entryAt = (choice: Instant) => entries.find(({ occurrenceAt }) => occurrenceAt === choice);
  const isAdded = choices.some(entryAt);

  async function add(choice: Instant) {
    setIsChoosing(false);
    setIsAdding(true);
    await dispatch(addToCalendar(event, choice));
    setIsAdding(false);
  }

  const start = () => (isAdded || choices.length > 1 ? setIsChoosing(true) : add(first));

  function rowFor(choice: Instant) {
    const [label, entry] = [choiceLabel(event, choice), entryAt(choice)];
    if (!entry) {
      const plus = <Icon name="add-circle-outline" color="accent" />;
      return (
        <SettingsRow key={choice} label={label} trailing={plus} onPress={() => void add(choice)} />
      );
    }
    const remove = () => void dispatch(removeFromCalendar(entry));
    const bin = (
      <IconButton icon="trash-outline" color="danger" label={`Remove ${label}`} onPress={remove} />
    );
    return <SettingsRow key={choice} label={label} subtitle="Added" trailing={bin} />;
  }

  return (
    <>
      <Button
        label={isAdded ? 'Added' : 'Add to calendar'}
        icon={isAdded ? 'checkmark-circle' : 'calendar-outline'}
        variant={isAdded ? 'outlined' : 'filled'}
        isBusy={isAdding}
        onPress={() => requireSignIn(() => void withAccess(start))}
      />
      <Sheet
        title={isSpan(event) ? 'Pick a day to visit' : 'Pick a showing'}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      >
        <SettingsGroup>{isChoosing && choices.map(rowFor)}</SettingsGroup>
      </Sheet>
      {deniedDialog}
    </>
  );
}
