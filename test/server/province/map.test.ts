import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import Pbf from 'pbf';
import { expect, test } from 'vitest';
import { createHttpClient, readSuccessBody } from '../../support/http-client';
import { setUpTestServer } from '../../support/test-server';

const server = await setUpTestServer();
const style = await readSuccessBody(server.anonymous.get('/map/styles/light.json'));
const absoluteUrlClient = createHttpClient('');

function getTileUrl({ lat, lng }, zoom) {
  const x = (lng + 180) / 360;
  const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  const path = [zoom, Math.floor(x * 2 ** zoom), Math.floor(y * 2 ** zoom)].join('/');
  return style.sources.province.tiles[0].replace('{z}/{x}/{y}', path);
}

async function listTownProperties(zoom, layerName, property) {
  const { body } = await absoluteUrlClient.get(getTileUrl(DEMO_LOCATIONS.townCenter, zoom));
  const layer = new VectorTile(new Pbf(body)).layers[layerName];
  return Array.from(
    { length: layer.length },
    (_, index) => layer.feature(index).properties[property],
  );
}

function getGlyphs(range) {
  return absoluteUrlClient.get(
    style.glyphs.replace('{fontstack}/{range}', `Inter SemiBold/${range}`),
  );
}

test.each(['light', 'dark'])('serves a valid %s style without a token', async (theme) => {
  const themeStyle = await readSuccessBody(server.anonymous.get(`/map/styles/${theme}.json`));

  expect(validateStyleMin(themeStyle)).toEqual([]);
});

test('includes street names in a tile of the highest zoom', async () => {
  expect(await listTownProperties(14, 'roads', 'name')).toContain('Quezon Street');
});

test('includes only main roads in a tile of a low zoom', async () => {
  const roadClasses = await listTownProperties(8, 'roads', 'roadClass');

  expect(new Set(roadClasses)).toEqual(new Set(['trunk', 'primary', 'secondary']));
});

test('serves a tile compressed and immutable', async () => {
  const { headers } = await absoluteUrlClient.get(getTileUrl(DEMO_LOCATIONS.townCenter, 12));

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('serves the current tile briefly cached for an earlier data version', async () => {
  const url = getTileUrl(DEMO_LOCATIONS.townCenter, 12).replace(/tiles\/\w+/, 'tiles/0123abcd');

  const { status, headers } = await absoluteUrlClient.get(url);

  expect([status, headers.get('cache-control')]).toEqual([200, 'public, max-age=3600']);
});

test('returns 204 for a tile of open sea', async () => {
  const { status } = await absoluteUrlClient.get(getTileUrl({ lat: 12, lng: 129 }, 12));

  expect(status).toBe(204);
});

test.each(['15/0/0', '2/4/0', '2/0/-1', '2/a/0'])('returns 400 for tile %s', async (path) => {
  const { status } = await server.anonymous.get(`/map/tiles/0123abcd/${path}.pbf`);

  expect(status).toBe(400);
});

test('serves the Latin glyphs', async () => {
  const { body } = await getGlyphs('0-255');

  expect(body.toString('latin1')).toMatch(/Inter.*0-255/s);
});

test('serves an empty range for a script that the font lacks', async () => {
  const { status, body } = await getGlyphs('19968-20223');

  expect([status, body.length]).toEqual([200, 0]);
});
