import { startLocalServer } from '@dispatch/dev/server/local-server';
import { onTestFinished } from 'vitest';

/** Starts another server on the database and media directory of `server`, for the current test. */
export async function startSecondServer(server, province) {
  const { DATABASE_URL, MEDIA_DIRECTORY, SERVER_SECRET } = server.context.settings;
  const environment = { DATABASE_URL, MEDIA_DIRECTORY, SERVER_SECRET };
  const secondServer = await startLocalServer({ province, environment });
  onTestFinished(secondServer.stop);
  return secondServer;
}
