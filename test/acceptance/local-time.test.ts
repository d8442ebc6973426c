import { test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { postStatus, submitSos } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test("shows requests on either side of midnight with the province's day and time", async () => {
  const account = await server.createCitizen();
  for (const requestedAt of ['2025-03-01T15:58:00Z', '2025-03-01T16:02:00Z']) {
    await postStatus(account, await submitSos(account, { requestedAt }), 'cancelled');
  }

  const citizen = await openPhone({ account, path: '/history' });

  await expectText(citizen, /1 March 2025.*11:58\sPM/);
  await expectText(citizen, /2 March 2025.*12:02\sAM/);
});
