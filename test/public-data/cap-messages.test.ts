import { readFileSync } from 'node:fs';
import { parseAtomFeed } from '@dispatch/server/features/alert-feed/atom-feed';
import { parseCapMessage } from '@dispatch/server/features/alert-feed/cap-message';
import { createProvince } from '@dispatch/server/province/province';
import { beforeEach, expect, test } from 'vitest';
import { createSquareRing, listManagedAlerts, saveAlert } from '../support/alert-fixtures';
import { runFeedImport, startFeedServer } from '../support/cap-feed';
import { getPublicDataPath, importSurigaoData } from '../support/public-data';
import { setUpTestServer } from '../support/test-server';

const CAGAYAN_ADVISORY = 'cagayan-valley-gfa4-2026-10-23T0533.cap';
const CAGAYAN_CANCELLATION = 'cagayan-valley-gfa4-cancel-2026-10-23T0534.cap';
const DAVAO_ADVISORY = 'davao-gfa1-alert-2026-10-30T2106.cap';
const DAVAO_FIRST_UPDATE = 'davao-gfa1-update-2026-10-30T2111.cap';
const DAVAO_SECOND_UPDATE = 'davao-gfa2-2026-10-31T0515.cap';
const DAVAO_ALL_CLEAR = 'davao-gfa3-final-2026-10-31T1702.cap';

const surigaoData = await importSurigaoData();
const surigao = createProvince(surigaoData);
// No message covers Surigao del Norte, so two of its villages are moved to Tagum and Tuguegarao.
const movedVillages = [
  { lat: 7.45, lng: 125.8 },
  { lat: 17.65, lng: 121.73 },
].map((location, index) => ({
  village: surigao.villages[index],
  polygons: [[createSquareRing(location)]],
}));
const server = await setUpTestServer({
  province: createProvince({ ...surigaoData, villages: movedVillages }),
});

let dispatcher;
let feed;
beforeEach(async () => {
  dispatcher = await server.createDispatcher();
  feed = await startFeedServer();
});

function readCapFile(fileName) {
  return readFileSync(getPublicDataPath(`cap/${fileName}`), 'utf8');
}

/** Imports a message from the local server at the time that it was sent. */
async function importFile(fileName, province = server.context.province) {
  const xml = readCapFile(fileName);
  server.clock.setTime(parseCapMessage(xml).sentAt);
  feed.addDocument(`/${fileName}`, xml);
  expect(await runFeedImport({ context: { ...server.context, province } }, feed)).toEqual([]);
  return listManagedAlerts(dispatcher);
}

test.each([
  [CAGAYAN_ADVISORY, '2026-10-23T09:33:27.000Z', '(22.0°N, 124.2°E)'],
  [DAVAO_ADVISORY, '2026-10-31T01:06:28.000Z', '(12.0°N, 132.8°E)'],
  [DAVAO_FIRST_UPDATE, '2026-10-31T01:11:07.000Z', '(11.8°N, 129.8°E)'],
  [DAVAO_SECOND_UPDATE, '2026-10-31T09:15:35.000Z', '(11.7°N, 128.4°E)'],
])('makes a draft of %s', async (fileName, expiresAt, expectedText) => {
  expect(await importFile(fileName)).toMatchObject([
    {
      status: 'draft',
      title: 'General Flood Advisory',
      body: expect.stringContaining(expectedText),
      severity: 'warning',
      sourceName: 'PAGASA-DOST',
      villageCount: 1,
      expiresAt,
    },
  ]);
});

test('turns the Markdown list of rivers into lines of plain text', async () => {
  const [draft] = await importFile(CAGAYAN_ADVISORY);

  expect(draft.body).toContain('\n• Batanes - All rivers');
});

test('withdraws a published alert on the cancellation that fails the CAP schema', async () => {
  const [draft] = await importFile(CAGAYAN_ADVISORY);
  await saveAlert(dispatcher, draft);

  expect(await importFile(CAGAYAN_CANCELLATION)).toMatchObject([
    { status: 'withdrawn', withdrawalReason: 'cancelled' },
  ]);
});

test('follows a published advisory through two updates to its all-clear', async () => {
  const [draft] = await importFile(DAVAO_ADVISORY);
  await saveAlert(dispatcher, draft);
  await importFile(DAVAO_FIRST_UPDATE);
  await importFile(DAVAO_SECOND_UPDATE);

  expect(await importFile(DAVAO_ALL_CLEAR)).toMatchObject([
    { withdrawalReason: 'all_clear', replacesAlertId: draft.id },
    { withdrawalReason: 'replaced', replacesAlertId: draft.id },
    { withdrawalReason: 'all_clear', id: draft.id },
  ]);
});

test.each([CAGAYAN_ADVISORY, DAVAO_ADVISORY])(
  'makes no draft of %s in Surigao del Norte',
  async (fileName) => {
    expect(await importFile(fileName, surigao)).toEqual([]);
  },
);

// Parsed only: its links name PAGASA's hosts, which a test must never contact.
test("lists the message links of PAGASA's Atom feed, newest first", () => {
  const xml = readCapFile('feed-2026-11-03.xml');
  const expectedUrls = [...xml.matchAll(/href="([^"]+\.cap)"/g)].map(([, url]) => url);

  expect(parseAtomFeed(xml, feed.url)).toEqual(expectedUrls);
});
