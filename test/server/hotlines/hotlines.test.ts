import { randomUUID } from 'node:crypto';
import { MAX_HOTLINE_COUNT } from '@dispatch/common/api/hotlines';
import { beforeEach, expect, test } from 'vitest';
import { connectSocket } from '../../support/event-socket';
import { readSuccessBody } from '../../support/http-client';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const HOTLINE = { category: 'rescue', label: 'Coast Guard', number: '+63860000002' };
let dispatcher;
beforeEach(async () => {
  dispatcher = await server.createDispatcher();
});

function putHotline({ id = randomUUID(), ...overrides } = {}, user = dispatcher) {
  return user.put(`/hotlines/${id}`, { ...HOTLINE, ...overrides });
}

function getDirectory() {
  return readSuccessBody(server.anonymous.get('/hotlines'));
}

test('lists a new hotline to a signed-out caller', async () => {
  await putHotline();

  expect((await getDirectory()).items).toEqual([
    { ...HOTLINE, id: expect.any(String), sortOrder: 1 },
  ]);
});

test.each([
  ['143', '143'],
  [' 9-1-1 ', '911'],
  ['(086) 000 0002', '+63860000002'],
  ['0917 000 0002', '+639170000002'],
  ['+63 917-000-0002', '+639170000002'],
])('stores the number "%s" as %s', async (number, expectedNumber) => {
  await putHotline({ number });

  expect((await getDirectory()).items).toMatchObject([{ number: expectedNumber }]);
});

test.each(['12', '826 1234', '0917 000 000', '*123#', 'call us'])(
  'returns 400 for the number "%s"',
  async (number) => {
    expect(await putHotline({ number })).toMatchObject({
      status: 400,
      body: { details: { field: 'number' } },
    });
  },
);

test('keeps the position of an edited hotline', async () => {
  const id = randomUUID();
  await putHotline({ id });
  await putHotline({ label: 'Second' });

  await putHotline({ id, label: 'First' });

  expect((await getDirectory()).items).toMatchObject([{ label: 'First' }, { label: 'Second' }]);
});

test('lists hotlines in the saved order', async () => {
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of ids) await putHotline({ id });
  const expectedIds = [ids[2], ids[0], ids[1]];

  await dispatcher.put('/hotlines/order', { ids: expectedIds });

  expect((await getDirectory()).items.map(({ id }) => id)).toEqual(expectedIds);
});

test('omits a deleted hotline', async () => {
  const id = randomUUID();
  await putHotline({ id });

  await dispatcher.delete(`/hotlines/${id}`);

  expect((await getDirectory()).items).toEqual([]);
});

test('returns 409 when the directory is full', async () => {
  const rows = Array.from({ length: MAX_HOTLINE_COUNT }, (_, sortOrder) => ({
    ...HOTLINE,
    sortOrder,
  }));
  await server.database.insertInto('hotlines').values(rows).execute();

  expect(await putHotline()).toMatchObject({ status: 409, body: { code: 'too_many_hotlines' } });
});

test('returns 403 when a citizen saves a hotline', async () => {
  expect((await putHotline({}, await server.createCitizen())).status).toBe(403);
});

test('sends hotlines_changed to a connected citizen', async () => {
  const { getEvents } = await connectSocket(server, await server.createCitizen());

  await putHotline();

  await expect.poll(() => getEvents('hotlines_changed')).toHaveLength(1);
});

test("lists the office's numbers once they are saved", async () => {
  await dispatcher.put('/office-numbers', {
    dispatchNumber: '(086) 000 0001',
    smsNumber: '0917 000 0000',
  });

  expect(await getDirectory()).toMatchObject({
    dispatchNumber: '+63860000001',
    smsNumber: '+639170000000',
  });
});

test("clears the office's numbers when they are saved blank", async () => {
  await dispatcher.put('/office-numbers', { dispatchNumber: '160', smsNumber: '0917 000 0000' });

  await dispatcher.put('/office-numbers', { dispatchNumber: ' ', smsNumber: '' });

  expect(await getDirectory()).toMatchObject({ dispatchNumber: null, smsNumber: null });
});

test('returns 400 when the SMS number is a landline', async () => {
  expect((await dispatcher.put('/office-numbers', { smsNumber: '(086) 000 0001' })).status).toBe(
    400,
  );
});
