import { useEffect, useState } from 'react';
import { useForegroundCount } from '../../hooks/useForegroundCount';
import { selectCalendarLinks } from '../../store/account';
import { checkEntries } from '../../store/calendar';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { OwnCalendarLink } from '../../store/writes';

/** The event's entries that this device's calendar still holds. */
export function useCalendarEntries(eventId: string): OwnCalendarLink[] {
  const dispatch = useAppDispatch();
  const links = useAppSelector(selectCalendarLinks);
  const foregroundCount = useForegroundCount();
  const [entries, setEntries] = useState<OwnCalendarLink[]>([]);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(checkEntries(eventId)).then((present) => isCurrent && setEntries(present));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, eventId, links, foregroundCount]);

  return entries;
}
