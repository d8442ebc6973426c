import {
  type AuthenticateMessage,
  CLOSE_CODE_UNAUTHENTICATED,
  HEARTBEAT_INTERVAL_MS,
  type ServerEvent,
} from '@dispatch/common/api/events';
import type { Role } from '@dispatch/common/api/users';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getCurrentUser } from './api/account-endpoints';
import type { ApiClient } from './api/api-client';
import { ignoreRequestError } from './api/request-error';
import type { Device, Unsubscribe } from './device';
import { createEmitter } from './emitter';
import type { Scheduler } from './scheduler';
import type { SessionManager } from './session-manager';

export const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;
export const SILENCE_TIMEOUT_MS = 1.5 * HEARTBEAT_INTERVAL_MS;
export const POLLING_INTERVAL_MS = 10 * SECOND_MS;
export const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const STAFF_RECONNECT_WINDOW_MS = 5 * SECOND_MS;
/** Wider, because the handshakes of thousands of phones delay an SOS. */
export const CITIZEN_RECONNECT_WINDOW_MS = 10 * SECOND_MS;

export type ConnectionState = 'connecting' | 'connected' | 'disconnected';

type RefetchCause = 'connection' | 'foreground' | 'poll';

export interface RealtimeClient {
  store: StoreApi<ConnectionState>;
  onEvent(listener: (event: ServerEvent) => void): Unsubscribe;
  /**
   * Called whenever events may have been missed: on each connection, on a return to the
   * foreground, and at the polling interval while the socket is down.
   */
  onRefetchNeeded(listener: (cause: RefetchCause) => void): Unsubscribe;
}

interface RealtimeDependencies {
  api: ApiClient;
  session: SessionManager;
  scheduler: Scheduler;
  device: Device;
}

/** Random within a doubling window, so that phones do not all return at once after an outage. */
function getReconnectDelayMs(role: Role | undefined, failureCount: number): number {
  const firstWindowMs =
    role === 'citizen' ? CITIZEN_RECONNECT_WINDOW_MS : STAFF_RECONNECT_WINDOW_MS;
  return Math.random() * Math.min(firstWindowMs * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
}

export function createRealtimeClient({
  api,
  session,
  scheduler,
  device: { network, lifecycle },
}: RealtimeDependencies): RealtimeClient {
  const store = createStore<ConnectionState>(() => 'connecting');
  const events = createEmitter<ServerEvent>();
  const refetchRequests = createEmitter<RefetchCause>();
  let currentSocket: { close(): void } | undefined;
  let failureCount = 0;
  let cancelSocketTimer: Unsubscribe | undefined;
  let cancelPolling: Unsubscribe | undefined;

  /** The connection timeout, the silence timeout and the reconnection delay share one timer. */
  function setSocketTimer(callback: () => void, delayMs: number): void {
    cancelSocketTimer?.();
    cancelSocketTimer = scheduler.startTimer(callback, delayMs);
  }

  function schedulePoll(): void {
    cancelPolling = scheduler.startTimer(() => {
      schedulePoll();
      refetchRequests.emit('poll');
    }, POLLING_INTERVAL_MS);
  }

  function stopPolling(): void {
    cancelPolling?.();
    cancelPolling = undefined;
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    socket?.close();
    cancelSocketTimer?.();
  }

  function handleSocketFailure(): void {
    closeSocket();
    if (!cancelPolling) schedulePoll();
    const role = session.store.getState()?.user.role;
    setSocketTimer(connectSocket, getReconnectDelayMs(role, failureCount++));
    store.setState('disconnected');
  }

  function handleEvent(event: ServerEvent): void {
    setSocketTimer(handleSocketFailure, SILENCE_TIMEOUT_MS);
    if (event.type === 'ready') {
      failureCount = 0;
      stopPolling();
      store.setState('connected');
      refetchRequests.emit('connection');
    }
    events.emit(event);
    // Socket messages still arrive while Android has paused timers.
    scheduler.runDueTimers();
  }

  function connectSocket(): void {
    closeSocket();
    const token = session.store.getState()?.token;
    if (!token || store.getState() === 'connected') store.setState('connecting');
    if (!token) return stopPolling();
    if (!cancelPolling) schedulePoll();
    setSocketTimer(handleSocketFailure, CONNECTION_TIMEOUT_MS);

    const socket = network.openSocket(`${api.baseUrl.replace(/^http/, 'ws')}/events`, {
      onOpen() {
        if (socket !== currentSocket) return socket.close();
        socket.send(JSON.stringify({ type: 'authenticate', token } satisfies AuthenticateMessage));
      },
      onMessage(data) {
        if (socket === currentSocket) handleEvent(JSON.parse(data));
      },
      onClose(code) {
        if (socket !== currentSocket) return;
        handleSocketFailure();
        // The code also follows a change of role. Only a 401 to this request ends the session.
        if (code === CLOSE_CODE_UNAUTHENTICATED) {
          getCurrentUser(api).then(session.updateUser, ignoreRequestError);
        }
      },
    });
    currentSocket = socket;
  }

  session.onTokenChange(connectSocket);
  network.onConnectionChange(connectSocket);
  lifecycle.onForegroundChange((isForeground) => {
    if (!isForeground) return;
    scheduler.runDueTimers();
    if (!currentSocket) connectSocket();
    refetchRequests.emit('foreground');
  });
  connectSocket();

  return { store, onEvent: events.subscribe, onRefetchNeeded: refetchRequests.subscribe };
}
