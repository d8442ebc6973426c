import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@dispatch/common/domain/durations';
import type { FastifyInstance } from 'fastify';
import { createDiskMediaStorage } from './adapters/disk-media-storage';
import { createExpoPushGateway } from './adapters/expo-push-gateway';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createWebSocketNotifier } from './adapters/websocket-notifier';
import { systemClock } from './clock';
import { createServer } from './create-server';
import { migrateDatabase } from './database/migrate';
import { withStartupLock } from './database/startup-lock';
import { createLogger } from './logger';
import { readProductionSettings } from './production-settings';
import { loadProvince } from './province/load-province';
import { loadEnvironmentFile } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
/** Node's default of 511 overflows when all phones reconnect, and a dropped SOS waits a second. */
const LISTEN_BACKLOG = 4096;

const logger = createLogger();

async function shutDown(app: FastifyInstance, signal: string): Promise<void> {
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    logger.error(`Shutdown exceeded SHUTDOWN_TIMEOUT_MS ${SHUTDOWN_TIMEOUT_MS}`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await app.close();
  process.exit(0);
}

async function main(): Promise<void> {
  loadEnvironmentFile();
  const settings = readProductionSettings(process.env);
  const province = await loadProvince(settings.PROVINCE_DATA_DIRECTORY);
  const { app } = await withStartupLock(settings.DATABASE_URL, logger, async () => {
    await migrateDatabase(settings.DATABASE_URL);
    return createServer({
      settings,
      province,
      logger,
      clock: systemClock,
      mailer: createSmtpMailer(settings.SMTP_URL),
      mediaStorage: createDiskMediaStorage(settings.MEDIA_DIRECTORY),
      remuxProgramArguments: [fileURLToPath(new URL('remux-video.js', import.meta.url))],
      createNotifier: createWebSocketNotifier,
      pushGateway: settings.EXPO_ACCESS_TOKEN
        ? createExpoPushGateway(settings.EXPO_ACCESS_TOKEN)
        : undefined,
    });
  });
  await app.ready();
  const listenOptions = { host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG };
  await app.listen(listenOptions).catch((error: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${error.message}`, { cause: error });
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown(app, signal));
}

// pg-boss does not await the statement that completes a job. If the database is down at that
// moment, Node would end the process on the rejection.
process.on('unhandledRejection', (reason) => logger.error({ err: reason }, 'Unhandled rejection'));
// Node would print every property of the error, unmasked.
process.on('uncaughtException', (error) => {
  logger.fatal(error, 'Uncaught exception');
  process.exit(1);
});

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
