import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { createDatabase } from './database/database';
import { importAlertFeedTask } from './features/alert-feed/feed-task';
import { registerAlertRoutes } from './features/alerts/alert-routes';
import { registerAssignmentRoutes } from './features/assignments/assignment-routes';
import { registerCrewRoutes } from './features/assignments/crew-routes';
import { escalateUnconfirmedAssignmentsTask } from './features/assignments/receipt-service';
import { warnOfStalePositionsTask } from './features/assignments/stale-position-task';
import { registerAuditRoutes } from './features/audit/audit-routes';
import { registerAuthRoutes } from './features/auth/auth-routes';
import { deleteExpiredSessionsTask } from './features/auth/session-service';
import { deleteExpiredCodesTask } from './features/auth/sign-in-service';
import { registerDeletionRoutes } from './features/deletion/deletion-routes';
import { completeDeletionsTask } from './features/deletion/deletion-service';
import { registerDispatchRoutes } from './features/dispatch/dispatch-routes';
import { escalateOverdueIncidentsTask } from './features/dispatch/escalation';
import { countDownDispatcherEtasTask } from './features/dispatch/eta-service';
import { refreshRoadAccessTask } from './features/dispatch/road-access';
import { registerHealthRoutes } from './features/health/health-routes';
import { registerHotlineRoutes } from './features/hotlines/hotline-routes';
import { registerIncidentRoutes } from './features/incidents/incident-routes';
import { registerMediaRoutes } from './features/media/media-routes';
import { expireUploadsTask } from './features/media/removal-service';
import { registerMetricsRoutes } from './features/metrics/metrics-routes';
import { registerNotificationRoutes } from './features/notifications/notification-routes';
import { startPushWorkers } from './features/notifications/push-workers';
import { registerMapRoutes } from './features/province/map-routes';
import { registerPlaceRoutes } from './features/province/place-routes';
import { registerProvinceRoutes } from './features/province/province-routes';
import { syncVillages } from './features/province/village-sync';
import { registerPublicMapRoutes } from './features/public-map/public-map-routes';
import { registerRoadClosureRoutes } from './features/road-closures/road-closure-routes';
import { registerReporterPositionRoutes } from './features/reporter-positions/reporter-position-routes';
import { registerStaffRoutes } from './features/staff/staff-routes';
import { registerStationRoutes } from './features/stations/station-routes';
import { registerStatisticsRoutes } from './features/statistics/statistics-routes';
import { deleteExpiredTrailTask } from './features/units/trail-service';
import { registerUnitRoutes } from './features/units/unit-routes';
import { registerUserRoutes } from './features/users/user-routes';
import { deleteExpiredFalseAlarmsTask } from './features/verification/false-alarms';
import { registerVerificationPhotoRoutes } from './features/verification/photo-routes';
import { deleteExpiredPhotosTask } from './features/verification/photo-service';
import { registerVerificationRoutes } from './features/verification/verification-routes';
import { createHttpServer } from './http/http-server';
import type { RouteAccess } from './http/route-access';
import { startJobQueue } from './jobs/job-queue';
import { type PeriodicTask, startPeriodicTasks } from './jobs/periodic-tasks';
import { startEventBus } from './realtime/event-bus';
import { registerEventRoutes } from './realtime/event-routes';
import type { ServerContext, ServerDependencies } from './server-context';

const POOL_SIZE = 10;
const SOS_POOL_SIZE = 8;
/** Leaves half of libuv's four threads to file reads and DNS. */
const MEDIA_PROCESSING_CONCURRENCY = 2;

const ROUTE_GROUPS = [
  registerAlertRoutes,
  registerAssignmentRoutes,
  registerAuditRoutes,
  registerAuthRoutes,
  registerCrewRoutes,
  registerDeletionRoutes,
  registerDispatchRoutes,
  registerEventRoutes,
  registerHealthRoutes,
  registerHotlineRoutes,
  registerIncidentRoutes,
  registerMapRoutes,
  registerMediaRoutes,
  registerMetricsRoutes,
  registerNotificationRoutes,
  registerPlaceRoutes,
  registerProvinceRoutes,
  registerPublicMapRoutes,
  registerRoadClosureRoutes,
  registerReporterPositionRoutes,
  registerStaffRoutes,
  registerStationRoutes,
  registerStatisticsRoutes,
  registerUnitRoutes,
  registerUserRoutes,
  registerVerificationPhotoRoutes,
  registerVerificationRoutes,
];

const PERIODIC_TASKS: PeriodicTask[] = [
  expireUploadsTask,
  countDownDispatcherEtasTask,
  escalateOverdueIncidentsTask,
  refreshRoadAccessTask,
  completeDeletionsTask,
  deleteExpiredCodesTask,
  deleteExpiredFalseAlarmsTask,
  deleteExpiredPhotosTask,
  deleteExpiredSessionsTask,
  deleteExpiredTrailTask,
  escalateUnconfirmedAssignmentsTask,
  warnOfStalePositionsTask,
  importAlertFeedTask,
];

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
  routes: RouteAccess[];
}

/** Expects a migrated database. `app.close()` releases everything that is started here. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { settings, logger, province } = dependencies;
  const context: ServerContext = {
    ...dependencies,
    database: createDatabase(settings.DATABASE_URL, logger, { max: POOL_SIZE }),
    sosDatabase: createDatabase(settings.DATABASE_URL, logger, { max: SOS_POOL_SIZE }),
    eventBus: await startEventBus(settings.DATABASE_URL, logger),
    jobQueue: await startJobQueue(dependencies),
    limitMediaProcessing: pLimit(MEDIA_PROCESSING_CONCURRENCY),
  };
  await syncVillages(context.database, province);
  await startPushWorkers(context);

  const { app, routes } = await createHttpServer(context);
  for (const registerRoutes of ROUTE_GROUPS) registerRoutes(app, context);
  const stopPeriodicTasks = startPeriodicTasks(context, PERIODIC_TASKS);

  app.addHook('onClose', async () => {
    await stopPeriodicTasks();
    await Promise.all([context.jobQueue.stop(), context.eventBus.stop()]);
    await Promise.all([context.database.destroy(), context.sosDatabase.destroy()]);
  });
  return { app, context, routes };
}
