import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServices, useUser } from '../app-context';
import { applyServerEvent } from './apply-server-event';
import { pollCitizenQueries, refetchLiveQueries } from './live-queries';

/** Keeps queries current from the socket's events, and by refetching when it may have missed some. */
export function useLiveUpdates(): void {
  const { realtime, queryClient, outbox, inbox, device } = useServices();
  const isCitizen = useUser()?.role === 'citizen';
  // Pauses each refetchInterval in the background, where location sharing keeps timers running.
  useEffect(() => {
    focusManager.setFocused(device.lifecycle.isForeground());
    return device.lifecycle.onForegroundChange((isForeground) =>
      focusManager.setFocused(isForeground),
    );
  }, [device]);

  useEffect(
    () => realtime.onEvent((event) => applyServerEvent(queryClient, event)),
    [realtime, queryClient],
  );

  useEffect(
    () =>
      realtime.onRefetchNeeded((cause) => {
        if (isCitizen && cause === 'poll') pollCitizenQueries(queryClient);
        else refetchLiveQueries(queryClient);
      }),
    [realtime, queryClient, isCitizen],
  );

  // Without a socket, no event follows a delivered write or accompanies a notification.
  const refetchIfDisconnected = useCallback(() => {
    if (realtime.store.getState() !== 'connected') refetchLiveQueries(queryClient);
  }, [realtime, queryClient]);

  useEffect(() => inbox.onArrival(refetchIfDisconnected), [inbox, refetchIfDisconnected]);

  useEffect(
    () =>
      outbox.store.subscribe(({ outcomes }, previous) => {
        if (outcomes !== previous.outcomes) refetchIfDisconnected();
      }),
    [outbox, refetchIfDisconnected],
  );
}
