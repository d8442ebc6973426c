import { createCircleArea, getAreaRings } from '@dispatch/common/domain/alert-area';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createSquareRing,
  listActiveAlerts,
  listManagedAlerts,
  saveAlert,
} from '../../support/alert-fixtures';
import {
  createCapXml,
  createInfoXml,
  runFeedImport,
  startFeedServer,
} from '../../support/cap-feed';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const distantRing = createSquareRing(DEMO_LOCATIONS.outsideProvince);
let dispatcher;
let feed;
beforeEach(async () => {
  dispatcher = await server.createDispatcher();
  feed = await startFeedServer();
});

/** Resolves to the dispatcher's alerts after the import. */
async function importMessage(identifier, options?) {
  feed.addMessage(identifier, options);
  await runFeedImport(server, feed);
  return listManagedAlerts(dispatcher);
}

async function publishMessage(identifier, options?) {
  const [draft] = await importMessage(identifier, options);
  return saveAlert(dispatcher, draft);
}

describe('a new message', () => {
  test('becomes a draft when it touches the province', async () => {
    expect(await importMessage('first')).toMatchObject([
      {
        status: 'draft',
        title: 'Flood Advisory',
        body: 'Rivers may overflow.',
        severity: 'warning',
        sourceName: 'Demo Weather Agency',
        villageCount: expect.toSatisfy((count) => count > 0),
      },
    ]);
  });

  test('becomes a draft when its area is a circle', async () => {
    const alerts = await importMessage('first', { shapeXml: '<circle>11.5,127.5 2</circle>' });

    expect(alerts).toMatchObject([
      { polygons: getAreaRings(createCircleArea({ lat: 11.5, lng: 127.5 }, 2)) },
    ]);
  });

  test.each([
    ['lies elsewhere', { ring: distantRing }],
    ['has expired', { expiresAt: new Date(Date.now() - MINUTE_MS) }],
    ['is an exercise', { status: 'Exercise' }],
  ])('is ignored when it %s', async (_description, options) => {
    expect(await importMessage('first', options)).toEqual([]);
  });

  test('takes its title from the most severe block that touches the province', async () => {
    const infoXml = [
      { headline: 'Signal 1', severity: 'Minor' },
      { headline: 'Signal 2', severity: 'Moderate' },
      { headline: 'Signal 4', severity: 'Extreme', ring: distantRing },
    ]
      .map(createInfoXml)
      .join('');

    expect(await importMessage('first', { infoXml })).toMatchObject([{ title: 'Signal 2' }]);
  });

  test('can be published when its text exceeds the limits of an alert', async () => {
    const alert = await publishMessage('first', {
      headline: 'a'.repeat(200),
      description: 'b'.repeat(9000),
    });

    expect(alert.body).toBe(`${'b'.repeat(3999)}…`);
  });

  test('is fetched once', async () => {
    await importMessage('first');

    await runFeedImport(server, feed);

    expect(feed.requestedPaths).toEqual(['/feed', '/first.cap', '/feed']);
  });

  test('becomes one draft when four imports run concurrently', async () => {
    feed.addMessage('first');

    await Promise.all(Array.from({ length: 4 }, () => runFeedImport(server, feed)));

    expect(await listManagedAlerts(dispatcher)).toHaveLength(1);
  });
});

describe('an update', () => {
  const update = { referencedId: 'first', headline: 'Flood Advisory 2' };

  test('replaces the earlier draft', async () => {
    await importMessage('first');

    expect(await importMessage('second', update)).toMatchObject([
      { status: 'draft', title: 'Flood Advisory 2' },
      { status: 'withdrawn', withdrawalReason: 'replaced' },
    ]);
  });

  test('makes one draft when it is read before the message that it updates', async () => {
    feed.addMessage('first');

    expect(await importMessage('second', update)).toMatchObject([{ title: 'Flood Advisory 2' }]);
  });

  test('leaves the published alert in force', async () => {
    const alert = await publishMessage('first');

    await importMessage('second', update);

    expect(await listActiveAlerts(dispatcher)).toMatchObject([
      { id: alert.id, title: alert.title },
    ]);
  });

  test('replaces the published alert once it is published itself', async () => {
    await publishMessage('first');

    await publishMessage('second', update);

    expect(await listActiveAlerts(dispatcher)).toMatchObject([{ title: 'Flood Advisory 2' }]);
  });
});

describe.each([
  ['a cancellation', 'cancelled', { msgType: 'Cancel' }],
  ['an all-clear', 'all_clear', { responseType: 'AllClear' }],
])('%s', (_description, withdrawalReason, options) => {
  const expectedAlerts = [{ status: 'withdrawn', withdrawalReason }];

  test('withdraws the draft', async () => {
    await importMessage('first');

    expect(await importMessage('last', { ...options, referencedId: 'first' })).toMatchObject(
      expectedAlerts,
    );
  });

  test('withdraws the published alert', async () => {
    await publishMessage('first');

    expect(await importMessage('last', { ...options, referencedId: 'first' })).toMatchObject(
      expectedAlerts,
    );
  });

  test('withdraws the published alert once a missing update between them is read', async () => {
    await publishMessage('first');
    feed.addDocument('/second.cap', undefined);
    await importMessage('last', { ...options, referencedId: 'second' });

    feed.documents.set('/second.cap', createCapXml('second', { referencedId: 'first' }));
    await runFeedImport(server, feed);

    expect(await listManagedAlerts(dispatcher)).toMatchObject(expectedAlerts);
  });

  test('changes nothing when it is a test message', async () => {
    await publishMessage('first');

    const alerts = await importMessage('last', {
      ...options,
      referencedId: 'first',
      status: 'Test',
    });

    expect(alerts).toMatchObject([{ status: 'published' }]);
  });
});

test('keeps the published alert when an all-clear covers only another area', async () => {
  await publishMessage('first');

  const alerts = await importMessage('last', {
    referencedId: 'first',
    responseType: 'AllClear',
    ring: distantRing,
  });

  expect(alerts).toMatchObject([{ status: 'published' }]);
});
