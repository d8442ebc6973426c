import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@dispatch/common/api/incidents';
import { test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createSubmittedIncident } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();

test('points to the hotline on Home when no dispatcher has answered in time', async () => {
  const { citizen: account } = await createSubmittedIncident(server);
  const createdAt = new Date(Date.now() - ACKNOWLEDGEMENT_TIMEOUT_MS);
  await server.context.database.updateTable('incidents').set({ createdAt }).execute();

  const citizen = await openPhone({ account });

  await expectText(citizen, 'No answer yet. Call the hotline.');
});
