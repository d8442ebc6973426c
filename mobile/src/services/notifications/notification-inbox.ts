import {
  type Inbox,
  type InboxNotification,
  keepNewestNotifications,
} from '@dispatch/common/api/notifications';
import { isKindForRole } from '@dispatch/common/domain/notification-rules';
import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import { getInbox, saveReadMark } from '../api/notification-endpoints';
import { ignoreRequestError } from '../api/request-error';
import type { Unsubscribe } from '../device';
import { createEmitter } from '../emitter';
import type { RealtimeClient } from '../realtime-client';
import type { SessionManager } from '../session-manager';

interface InboxState extends Inbox {
  /** The newest id that a fetch returned. An event does not move it, as one before it may be lost. */
  lastFetchedId: string;
  /** By the phone's clock. 0 before the first fetch. */
  fetchedAtMs: number;
}

const EMPTY_INBOX: InboxState = { items: [], lastReadId: '0', lastFetchedId: '0', fetchedAtMs: 0 };

/** The account's notifications, from the socket and from fetches that fill its gaps. */
export interface NotificationInbox {
  store: StoreApi<InboxState>;
  /** Rejects with a RequestError. */
  refresh(): Promise<void>;
  markAllRead(): void;
  /** Called with the unread notifications that this phone had not seen, newest first. */
  onArrival(listener: (notifications: InboxNotification[]) => void): Unsubscribe;
}

export function isUnread({ id }: Pick<InboxNotification, 'id'>, lastReadId: string): boolean {
  return Number(id) > Number(lastReadId);
}

export function createNotificationInbox(
  api: ApiClient,
  session: SessionManager,
  realtime: RealtimeClient,
): NotificationInbox {
  const store = session.createAccountStore('inbox', EMPTY_INBOX);
  const arrivals = createEmitter<InboxNotification[]>();

  function addNotifications(notifications: InboxNotification[]): void {
    const role = session.store.getState()?.user.role;
    const { items, lastReadId } = store.getState();
    const newItems = notifications
      .filter(({ kind }) => role && isKindForRole(kind, role))
      .filter(({ id }) => !items.some((item) => item.id === id));
    if (newItems.length === 0) return;
    store.setState({ items: keepNewestNotifications([...newItems, ...items]) });
    arrivals.emit(newItems.filter((item) => isUnread(item, lastReadId)));
  }

  async function fetchInbox(): Promise<void> {
    const token = session.store.getState()?.token;
    if (!token) return;
    const inbox = await getInbox(api, store.getState().lastFetchedId);
    if (token !== session.store.getState()?.token) return;
    const { lastReadId, lastFetchedId } = store.getState();
    const hasUnsentReadMark = isUnread({ id: lastReadId }, inbox.lastReadId);
    store.setState({
      lastReadId: hasUnsentReadMark ? lastReadId : inbox.lastReadId,
      lastFetchedId: inbox.items[0]?.id ?? lastFetchedId,
      fetchedAtMs: Date.now(),
    });
    addNotifications(inbox.items);
    if (hasUnsentReadMark) await saveReadMark(api, lastReadId);
  }

  realtime.onEvent((event) => {
    if (event.type === 'notification') addNotifications([event.notification]);
  });
  realtime.onRefetchNeeded(() => fetchInbox().catch(ignoreRequestError));
  session.store.subscribe((current, previous) => {
    const isSameSession = current?.token === previous?.token;
    if (isSameSession && current?.user.role !== previous?.user.role) store.setState(EMPTY_INBOX);
  });

  return {
    store,
    refresh: fetchInbox,
    markAllRead() {
      const { items, lastReadId } = store.getState();
      const [newestItem] = items;
      if (!newestItem || !isUnread(newestItem, lastReadId)) return;
      store.setState({ lastReadId: newestItem.id });
      saveReadMark(api, newestItem.id).catch(ignoreRequestError);
    },
    onArrival: arrivals.subscribe,
  };
}
