import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../app-context';
import { applyServerEvent, refetchLiveQueries } from './apply-server-event';

/** Keeps queries current from the socket's events, and by refetching when it may have missed some. */
export function useLiveUpdates(): void {
  const { realtime, queryClient, outbox, device } = useServices();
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
    () => realtime.onRefetchNeeded(() => refetchLiveQueries(queryClient)),
    [realtime, queryClient],
  );

  useEffect(
    () =>
      outbox.store.subscribe(({ outcomes }, previous) => {
        const isConnected = realtime.store.getState() === 'connected';
        if (outcomes !== previous.outcomes && !isConnected) refetchLiveQueries(queryClient);
      }),
    [outbox, realtime, queryClient],
  );
}
