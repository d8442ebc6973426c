import { once } from 'node:events';
import { createLogger } from '@dispatch/server/logger';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { createSosBody } from '../../support/incident-fixtures';
import { setUpTestServer } from '../../support/test-server';

const PHONE_DIGITS = '639171234567';
const LAT = 11.512345;

let log = '';
beforeEach(() => void (log = ''));
const logger = createLogger({ write: (line) => (log += line) });

const refusingSmtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
}).listen(0, '127.0.0.1');
await once(refusingSmtpServer, 'listening');
afterAll(() => refusingSmtpServer.close());

const server = await setUpTestServer({
  environment: { SMTP_URL: `smtp://127.0.0.1:${refusingSmtpServer.address().port}` },
  dependencies: { logger },
});

test('logs an SMTP refusal without the number that it quotes', async () => {
  await server.anonymous.post('/auth/otp', { phone: `+${PHONE_DIGITS}` });

  expect(log).toContain('"responseCode":550');
  expect(log).not.toContain(PHONE_DIGITS);
});

test('logs a constraint violation without the row or the token', async () => {
  const citizen = await server.createCitizen();
  await sql`alter table incidents add constraint test_check check (people_affected <> 7)`.execute(
    server.database,
  );

  await citizen.post(
    '/incidents',
    createSosBody({ lat: LAT, peopleAffected: 7, contactPhone: `+${PHONE_DIGITS}` }),
  );

  expect(log).toMatch(/"constraint":"test_check".*"route":"POST \/incidents"/);
  expect(log).not.toMatch(new RegExp([LAT, PHONE_DIGITS, citizen.token].join('|')));
});

test('logs a PostgreSQL message without the value that it quotes', async () => {
  const query = sql`select ${'Demo "Quoted" Citizen'}::uuid`;

  await query.execute(server.database).catch((error) => logger.error(error));

  expect(log).toContain('invalid input syntax for type uuid');
  expect(log).not.toMatch(/Demo|Quoted|Citizen/);
});

test('logs no query string of a socket on a path without a handler', async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/province?lat=${LAT}`);

  await once(socket, 'close');

  expect(log).toContain('no websocket handler');
  expect(log).not.toContain(String(LAT));
});

test.each([
  ['sign-in code', '482913'],
  ['token', 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNO-_'],
  ['coordinate', String(LAT)],
])("masks a %s in an error's message, properties and cause", (_description, value) => {
  const error = Object.assign(new Error(`Refused ${value}`, { cause: value }), { detail: value });

  logger.error({ err: error }, error.message);

  expect(log).toContain('Refused [masked]');
  expect(log).not.toContain(value);
});
