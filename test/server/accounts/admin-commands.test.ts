import { CLOSE_CODE_UNAUTHENTICATED } from '@dispatch/common/api/events';
import {
  createLocalDatabase,
  dropLocalDatabase,
  getDatabaseUrl,
} from '@dispatch/dev/server/local-databases';
import { createTemporaryDatabaseName } from '@dispatch/dev/server/temporary-server';
import { createDatabase } from '@dispatch/server/database/database';
import { issueStaffCode } from '@dispatch/server/features/auth/sign-in-service';
import { expect, onTestFinished, test } from 'vitest';
import { runAdminCommand } from '../../support/admin-command';
import { connectSocket } from '../../support/event-socket';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const { settings } = server.context;

test('create-dispatcher creates the first dispatcher in an empty database', async () => {
  const databaseName = createTemporaryDatabaseName();
  await createLocalDatabase(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = createDatabase(databaseUrl, server.context.logger, { max: 1 });
  onTestFinished(() => database.destroy().then(() => dropLocalDatabase(databaseName)));

  await runAdminCommand(['create-dispatcher', '--phone', '0917 123 4567', '--name', 'Demo Peña'], {
    DATABASE_URL: databaseUrl,
  });

  expect(await database.selectFrom('users').selectAll().execute()).toMatchObject([
    { phone: '+639171234567', fullName: 'Demo Peña', role: 'dispatcher' },
  ]);
});

test('create-dispatcher closes the sockets that an account opened in its previous role', async () => {
  const citizen = await server.createCitizen();
  const { closed } = await connectSocket(server, citizen);

  await runAdminCommand(
    ['create-dispatcher', '--phone', citizen.phone, '--name', 'Demo'],
    settings,
  );

  expect(await closed).toBe(CLOSE_CODE_UNAUTHENTICATED);
});

test('issue-sign-in-code prints a code that signs a responder in while SMS is down', async () => {
  server.smsGateway.isAvailable = false;
  const { id, phone } = await server.createUser('responder');

  const { stdout } = await runAdminCommand(['issue-sign-in-code', '--phone', phone], settings);

  const { body } = await server.anonymous.post('/auth/verify', { phone, code: stdout.slice(0, 6) });
  expect(body.user.id).toBe(id);
});

test("issues no staff code for a citizen's number", async () => {
  const { phone } = await server.createCitizen();

  await expect(
    issueStaffCode(server.database, settings.SERVER_SECRET, phone, new Date()),
  ).rejects.toThrow('is not a staff member');
});

test("revoke-tokens invalidates that account's token and no other", async () => {
  const [citizen, otherCitizen] = [await server.createCitizen(), await server.createCitizen()];

  await runAdminCommand(['revoke-tokens', '--phone', citizen.phone], settings);

  expect((await citizen.get('/me')).status).toBe(401);
  expect((await otherCitizen.get('/me')).status).toBe(200);
});

test('send-test-sms sends a message through the gateway', async () => {
  await runAdminCommand(['send-test-sms', '--phone', '0917 123 4567'], settings);

  expect(server.smsGateway.messages).toMatchObject([{ phone: '+639171234567' }]);
});

test("send-test-sms fails with the gateway's reason for a refusal", async () => {
  server.smsGateway.isAvailable = false;

  await expect(
    runAdminCommand(['send-test-sms', '--phone', '0917 123 4567'], settings),
  ).rejects.toThrow(/SMTP_URL.*Gateway unavailable/);
});
