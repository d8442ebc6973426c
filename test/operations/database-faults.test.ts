import { once } from 'node:events';
import { createServer } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectSocket, openSocket } from '../support/event-socket';
import { createSosBody, submitSos } from '../support/incident-fixtures';
import { startDatabaseProxy } from './support/database-proxy';
import { createInstallation } from './support/installation';

const RECOVERY_OPTIONS = { timeout: 60_000, interval: 250 };
const CLOSE_CODE_TRY_AGAIN_LATER = 1013;

async function createStoppedDatabase() {
  const { startProcess, createUser, cluster } = await createInstallation();
  const server = await startProcess();
  const citizen = await createUser(server, 'citizen');
  await cluster.stopServer();
  return { server, citizen };
}

async function createStalledDatabase() {
  const { startProcess, createUser, cluster } = await createInstallation();
  const proxy = await startDatabaseProxy(cluster.databaseUrl);
  const server = await startProcess({ DATABASE_URL: proxy.databaseUrl });
  const citizen = await createUser(server, 'citizen');
  const connection = await connectSocket(server, citizen);
  await submitSos(citizen);
  proxy.stallConnections();
  return { citizen, connection };
}

async function getSosStatus(citizen) {
  return (await citizen.post('/incidents', createSosBody())).status;
}

test('returns 503, not 401 or 500, while the database is stopped', async () => {
  const { citizen } = await createStoppedDatabase();

  const responses = await Promise.all([
    citizen.post('/incidents', createSosBody()),
    citizen.post('/auth/otp', { phone: citizen.phone }),
    citizen.get('/me'),
    citizen.get('/health'),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
});

test('tells a socket to try again, not to sign out, while the database is stopped', async () => {
  const { server, citizen } = await createStoppedDatabase();
  const { socket, closed } = await openSocket(server);

  socket.send(JSON.stringify({ type: 'authenticate', token: citizen.token }));

  expect(await closed).toBe(CLOSE_CODE_TRY_AGAIN_LATER);
});

test('returns 503 for an SOS on a stalled connection, and stores its retry on a new one', async () => {
  const { citizen } = await createStalledDatabase();

  expect([await getSosStatus(citizen), await getSosStatus(citizen)]).toEqual([503, 200]);
});

test('tells sockets to refetch after it replaces a stalled event connection', async () => {
  const { connection } = await createStalledDatabase();

  await expect.poll(() => connection.getEvents('ready'), RECOVERY_OPTIONS).toHaveLength(2);
});

test('keeps running when the database stops during a job', async () => {
  const smtpServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  const { startProcess, cluster, database } = await createInstallation();
  const server = await startProcess({ SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}` });
  const smtpConnection = once(smtpServer, 'connection');
  const payload = { phone: '+639170000001', text: 'Test' };
  await sql`insert into pgboss.job (name, data) values ('send_sms', ${payload})`.execute(database);
  const [smtpSocket] = await smtpConnection;

  await cluster.stopServer();
  smtpSocket.destroy();
  await expect.poll(server.getOutput).toContain('Unhandled rejection');
  await cluster.startServer();

  expect((await server.anonymous.get('/health')).status).toBe(200);
});
