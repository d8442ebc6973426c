import {
  MAX_STORED_RESULTS_PER_RESOURCE,
  openAccountQueries,
} from '@dispatch/mobile/src/services/stored-queries';
import { expect, test } from 'vitest';
import { advanceTime, startTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test("evicts only a resource's oldest result when it exceeds the limit", async () => {
  const dispatcher = await server.createDispatcher();
  const storedQueries = openAccountQueries(
    startTestPhone(server, dispatcher).device,
    dispatcher.id,
  );
  const incidentKeys = Array.from({ length: MAX_STORED_RESULTS_PER_RESOURCE + 1 }, (_value, id) => [
    'incident',
    id,
  ]);
  const queryKeys = [['incidents', 'open'], ...incidentKeys];

  for (const queryKey of queryKeys) {
    advanceTime(1000);
    storedQueries.writeResult(queryKey, 'data');
  }

  const evictedKeys = queryKeys.filter((queryKey) => !storedQueries.readResult(queryKey).data);
  expect(evictedKeys).toEqual([['incident', 0]]);
});
