import type { LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { MediaStorage } from './features/media/media-storage';
import type { NotifierFactory } from './features/notifications/notifier';
import type { PushGateway } from './features/notifications/push-gateway';
import type { JobQueue } from './jobs/job-queue';
import type { Province } from './province/province';
import type { EventBus } from './realtime/event-bus';
import type { Settings } from './settings';
import type { Mailer } from './sms';

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  province: Province;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  /** The arguments with which Node runs features/media/remux-video.ts. */
  remuxProgramArguments: string[];
  createNotifier: NotifierFactory;
  /** Absent when the office has not configured remote push. */
  pushGateway?: PushGateway;
}

/** What routes, services and periodic tasks receive. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  /** A reserved pool, so that other traffic cannot make an SOS wait for a connection. */
  sosDatabase: Database;
  eventBus: EventBus;
  jobQueue: JobQueue;
  /** Bounds how many photos and videos are processed at once. */
  limitMediaProcessing: LimitFunction;
}
