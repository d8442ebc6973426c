import { gzipSync } from 'node:zlib';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import { MAX_FEED_ENTRY_COUNT } from '@dispatch/server/features/alert-feed/atom-feed';
import {
  fetchDocument,
  MAX_DOCUMENT_SIZE_BYTES,
} from '@dispatch/server/features/alert-feed/xml-document';
import { beforeEach, expect, test } from 'vitest';
import { listManagedAlerts } from '../../support/alert-fixtures';
import {
  createAtomXml,
  createCapXml,
  runFeedImport,
  startFeedServer,
} from '../../support/cap-feed';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const validFeed = createAtomXml(['/cancel.cap']);
const oversizedFeed = validFeed + ' '.repeat(MAX_DOCUMENT_SIZE_BYTES);
let dispatcher;
let feed;
beforeEach(async () => {
  dispatcher = await server.createDispatcher();
  feed = await startFeedServer();
});

test('has no feed address by default', () => {
  expect(server.context.settings.CAP_FEED_URL).toBeUndefined();
});

test.each([
  ['is truncated', validFeed.replace('</feed>', ''), /Malformed XML/],
  ['is another kind of document', '<html><body>Sign in</body></html>', /"feed" is required/],
  ['declares an entity', `<!DOCTYPE feed [<!ENTITY a "b">]>${validFeed}`, /DOCTYPE/],
  ['is deeply nested', `<feed>${'<a>'.repeat(50)}${'</a>'.repeat(50)}</feed>`, /nested/],
  ['is oversized', oversizedFeed, /MAX_DOCUMENT_SIZE_BYTES/],
  [
    'is oversized once decompressed',
    (response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(oversizedFeed)),
    /MAX_DOCUMENT_SIZE_BYTES/,
  ],
  ['responds with 503', (response) => response.writeHead(503).end(validFeed), /503/],
  ['drops the connection', (response) => response.destroy(), /fetch failed/],
])(
  'logs the cause and changes nothing when the feed %s',
  async (_description, document, expectedCause) => {
    feed.addMessage('first');
    await runFeedImport(server, feed);
    feed.addMessage('cancel', { referencedId: 'first', msgType: 'Cancel' });
    feed.documents.set('/feed', document);

    const loggedErrors = await runFeedImport(server, feed);

    expect(loggedErrors).toEqual([expect.stringMatching(expectedCause)]);
    expect(await listManagedAlerts(dispatcher)).toMatchObject([{ status: 'draft' }]);
  },
);

test.each([
  ['is malformed', '<alert><identifier>', /Malformed XML/],
  [
    'has an impossible position',
    createCapXml('bad', { shapeXml: '<polygon>127,11</polygon>' }),
    /lat,lon/,
  ],
  [
    'has too many shapes',
    createCapXml('bad', { shapeXml: '<circle>1,1 1</circle>'.repeat(501) }),
    /MAX_SHAPE_COUNT/,
  ],
])(
  'logs a message that %s, and imports the others',
  async (_description, document, expectedCause) => {
    feed.addMessage('first');
    feed.addDocument('/bad.cap', document);

    const loggedErrors = await runFeedImport(server, feed);

    expect(loggedErrors).toEqual([expect.stringMatching(expectedCause)]);
    expect(await listManagedAlerts(dispatcher)).toHaveLength(1);
  },
);

test('imports a message that starts with a byte-order mark', async () => {
  feed.addDocument('/first.cap', `\uFEFF${createCapXml('first')}`);

  await runFeedImport(server, feed);

  expect(await listManagedAlerts(dispatcher)).toHaveLength(1);
});

test('follows no link to another origin', async () => {
  const otherServer = await startFeedServer();
  feed.documents.set('/feed', createAtomXml([`${otherServer.origin}/first.cap`]));

  await runFeedImport(server, feed);

  expect(otherServer.requestedPaths).toEqual([]);
});

test('follows no redirect', async () => {
  const otherServer = await startFeedServer();
  feed.addDocument('/first.cap', (response) =>
    response.writeHead(302, { location: otherServer.url }).end(),
  );

  await runFeedImport(server, feed);

  expect(otherServer.requestedPaths).toEqual([]);
});

test('requests only the newest entries of a long feed', async () => {
  const paths = Array.from({ length: MAX_FEED_ENTRY_COUNT + 5 }, (_, index) => `/${index}.cap`);
  feed.documents.set('/feed', createAtomXml(paths));

  await runFeedImport(server, feed);

  expect(feed.requestedPaths).toEqual(['/feed', ...paths.slice(5).reverse()]);
});

test("starts no request after a run's deadline", async () => {
  feed.addMessage('older');
  feed.addDocument('/slow.cap', (response) => {
    server.clock.advance(MINUTE_MS);
    response.end(createCapXml('slow'));
  });

  await runFeedImport(server, feed);

  expect(feed.requestedPaths).toEqual(['/feed', '/slow.cap']);
});

test('times out on a response whose body never ends', async () => {
  feed.documents.set('/feed', (response) => response.write('<feed>'));

  await expect(fetchDocument(feed.url, 100)).rejects.toMatchObject({ name: 'TimeoutError' });
});
