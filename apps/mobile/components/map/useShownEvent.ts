import type { EventSummary } from '@arts-events/domain/records';
import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUpcomingEvents } from '../../store/ranking';
import { remoteApi } from '../../store/remote';

/** Hands over the event of `/map?event=ID`, then clears the parameter so that it can come again. */
export function useShownEvent(onShow: (event: EventSummary) => void): void {
  const { event: id } = useLocalSearchParams<{ event?: string }>();
  const cached = useAppSelector(selectUpcomingEvents).find((event) => event.id === id);
  const { currentData } = remoteApi.useEventQuery(id && !cached ? id : skipToken);
  const event = id ? (cached ?? currentData?.event) : undefined;
  const isCatalogLoaded = useAppSelector((state) => state.catalog.config !== null);
  const show = useEffectEvent(onShow);

  useEffect(() => {
    if (!event || !isCatalogLoaded) return;
    show(event);
    router.setParams({ event: undefined });
  }, [event, isCatalogLoaded]);
}
