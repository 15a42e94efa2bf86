import { useRootNavigationState } from 'expo-router';
import { useEffect } from 'react';
import { openEvent } from '../components/events/EventCard';
import { pushChannel } from '../services/push/device-channel';
import { askForAlertsOnce, selectWantsAlerts, syncAlerts } from '../store/alerts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session';
import { refreshAll } from '../store/sync';
import { useForegroundCount } from './useForegroundCount';

/** Keeps match alerts coming for whoever is signed in. The root layout calls it once. */
export function useAlerts(): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUser)?.id;
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const wantsAlerts = useAppSelector(selectWantsAlerts);
  const foregroundCount = useForegroundCount();
  const canNavigate = Boolean(useRootNavigationState()?.key);

  useEffect(() => void dispatch(syncAlerts()), [dispatch, userId, isOnline, foregroundCount]);

  useEffect(() => {
    if (wantsAlerts) void dispatch(askForAlertsOnce());
  }, [dispatch, wantsAlerts]);

  // An alert is about an event that the cached feed does not have yet.
  useEffect(() => pushChannel.onReceive(() => void dispatch(refreshAll())), [dispatch]);

  useEffect(() => (canNavigate ? pushChannel.onOpen(openEvent) : undefined), [canNavigate]);
}
