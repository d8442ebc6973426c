import type { QueryClient } from '@tanstack/query-core';
import type { i18n as I18n } from 'i18next';
import { createI18n } from '../i18n/create-i18n';
import { type AccountService, createAccountService } from './account/account-service';
import { type ApiClient, createApiClient } from './api/api-client';
import { startCallerDataCleanup } from './caller-data-cleanup';
import type { Device } from './device';
import { createLocationReporter, type LocationReporter } from './location/location-reporter';
import { createPositionWatcher, type PositionWatcher } from './location/position-watcher';
import { createUploadQueue, type UploadQueue } from './media/upload-queue';
import { startLocalNotifications } from './notifications/local-notifications';
import {
  createNotificationInbox,
  type NotificationInbox,
} from './notifications/notification-inbox';
import { startPushRegistration } from './notifications/push-registration';
import { createOutbox, type Outbox } from './outbox/outbox';
import { createQueryClient } from './query-client';
import { createRealtimeClient, type RealtimeClient } from './realtime-client';
import { createReportDraft, type ReportDraft } from './report/report-draft';
import { createScheduler, type Scheduler } from './scheduler';
import { createServerClock, type ServerClock } from './server-clock';
import { createSessionManager, type SessionManager } from './session-manager';
import { createSosRefiner, type SosRefiner } from './sos-refiner';

export interface Services {
  device: Device;
  i18n: I18n;
  clock: ServerClock;
  scheduler: Scheduler;
  session: SessionManager;
  account: AccountService;
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  uploadQueue: UploadQueue;
  reportDraft: ReportDraft;
  realtime: RealtimeClient;
  inbox: NotificationInbox;
  /**
   * For location callbacks, which run while timers are paused: enforces request deadlines, retries
   * the outbox, reconnects and polls. Resolves when the outbox has no attempt in flight.
   */
  runDueWork(): Promise<void>;
  positionWatcher: PositionWatcher;
  sosRefiner: SosRefiner;
  locationReporter: LocationReporter;
}

export function createServices(apiUrl: string, device: Device): Services {
  const i18n = createI18n(device.publicStorage);
  const clock = createServerClock(device.publicStorage);
  const session = createSessionManager(device);
  const scheduler = createScheduler(device);
  const api = createApiClient(apiUrl, { network: device.network, session, clock, scheduler });
  const outbox = createOutbox({ api, session, clock, scheduler, device });
  const realtime = createRealtimeClient({ api, session, scheduler, device });
  const inbox = createNotificationInbox(api, session, realtime);
  const queryClient = createQueryClient(session);
  const positionWatcher = createPositionWatcher(device, clock);
  const uploadQueue = createUploadQueue({ api, session, device, scheduler, outbox });
  const reportDraft = createReportDraft(session, device);

  realtime.onEvent(({ type }) => type === 'ready' && outbox.flushEntries());
  startLocalNotifications({ clock, device, i18n, inbox, outbox, session });
  startCallerDataCleanup({ api, device, queryClient, realtime, session });
  startPushRegistration({ api, device, realtime, session });

  function runDueWork(): Promise<void> {
    scheduler.runDueTimers();
    return outbox.waitUntilIdle();
  }

  return {
    device,
    i18n,
    clock,
    scheduler,
    session,
    account: createAccountService({
      api,
      device,
      i18n,
      outbox,
      reportDraft,
      scheduler,
      session,
      uploadQueue,
    }),
    api,
    queryClient,
    outbox,
    uploadQueue,
    reportDraft,
    runDueWork,
    realtime,
    inbox,
    positionWatcher,
    sosRefiner: createSosRefiner({ session, outbox, positionWatcher, clock }),
    locationReporter: createLocationReporter({
      api,
      clock,
      device,
      i18n,
      outbox,
      positionWatcher,
      realtime,
      runDueWork,
      session,
    }),
  };
}
