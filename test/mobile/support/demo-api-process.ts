// Runs the real server, which jest cannot load, until stdin closes. Prints one line of JSON,
// and then the sign-in code of each phone number on stdin.
import { createInterface } from 'node:readline';
import { createDemoProvince } from '@dispatch/dev/demo-province/create-demo-province';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { createDemoData } from '@dispatch/dev/server/demo-data';
import { findSignInCode } from '@dispatch/dev/server/sms-gateway';
import { startTemporaryServer } from '@dispatch/dev/server/temporary-server';
import { serializeUser } from '@dispatch/server/features/users/user-serializer';
import { pino } from 'pino';

const server = await startTemporaryServer({
  province: createDemoProvince(),
  environment: {},
  dependencies: { logger: pino({ level: 'silent' }) },
});
try {
  const data = createDemoData(server, DEMO_LOCATIONS);
  const citizen = await data.createAccount('citizen');
  const dispatcher = await data.createAccount('dispatcher');
  const unit = await data.createUnit();
  const incident = await data.submitIncident(citizen);
  await data.reportStatus(unit, await data.assignUnit(dispatcher, incident, unit), 'en_route');
  await data.reportPosition(unit, DEMO_LOCATIONS.hospital);

  const signedOutPhone = (await data.createAccount('citizen')).phone;
  const sessions = [citizen, dispatcher, unit.crew].map((account) => ({
    token: account.token,
    user: serializeUser(account),
  }));
  console.log(
    JSON.stringify({ url: server.url, sessions, incidentId: incident.id, signedOutPhone }),
  );
  for await (const phone of createInterface(process.stdin)) {
    console.log(JSON.stringify(findSignInCode(server.smsGateway, phone)));
  }
} finally {
  await server.stop();
}
