import { fileURLToPath } from 'node:url';
import { createDiskMediaStorage } from '@dispatch/server/adapters/disk-media-storage';
import { createSmtpMailer } from '@dispatch/server/adapters/smtp-mailer';
import { createWebSocketNotifier } from '@dispatch/server/adapters/websocket-notifier';
import { systemClock } from '@dispatch/server/clock';
import { createServer, type Server } from '@dispatch/server/create-server';
import { createLogger } from '@dispatch/server/logger';
import type { Province } from '@dispatch/server/province/province';
import type { ServerDependencies } from '@dispatch/server/server-context';
import { readAllSettings } from '@dispatch/server/settings';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import { type SmsGateway, startSmsGateway } from './sms-gateway';

const REMUX_PROGRAM_URL = new URL(
  '../../server/src/features/media/remux-video.ts',
  import.meta.url,
);

export interface LocalServerOptions {
  province: Province;
  /** Must hold DATABASE_URL, MEDIA_DIRECTORY and SERVER_SECRET; may override any other setting. */
  environment: NodeJS.ProcessEnv;
  dependencies?: Partial<ServerDependencies>;
  /** Runs before the server listens. */
  extendApp?: (app: FastifyInstance) => void;
}

export interface LocalServer extends Server {
  url: string;
  smsGateway: SmsGateway;
  stop(): Promise<void>;
}

/** The real server with its production adapters, and a local SMS gateway. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const smsGateway = await startSmsGateway();
  const port = options.environment.PORT ?? String(await getPort());
  const url = `http://127.0.0.1:${port}`;
  const settings = readAllSettings({
    PORT: port,
    PUBLIC_URL: url,
    SMTP_URL: smsGateway.smtpUrl,
    MAIL_FROM: 'dispatch@office.example',
    SMS_GATEWAY_ADDRESS_TEMPLATE: smsGateway.addressTemplate,
    PROVINCE_DATA_DIRECTORY: 'unused',
    ...options.environment,
  });
  const server = await createServer({
    settings,
    province: options.province,
    logger: createLogger().child({}, { level: 'warn' }),
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL),
    mediaStorage: createDiskMediaStorage(settings.MEDIA_DIRECTORY),
    remuxProgramArguments: ['--import=tsx', fileURLToPath(REMUX_PROGRAM_URL)],
    createNotifier: createWebSocketNotifier,
    ...options.dependencies,
  });
  options.extendApp?.(server.app);
  await server.app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    ...server,
    url,
    smsGateway,
    async stop() {
      // After an aborted request, fetch opens a spare connection that close() would wait for.
      server.app.server.closeAllConnections();
      await server.app.close();
      await smsGateway.stop();
    },
  };
}
