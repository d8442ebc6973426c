import { toLngLat } from '@dispatch/common/domain/coordinates';
import { buildProvinceData } from '@dispatch/server/province/import/build-province-data';
import { createProvince } from '@dispatch/server/province/province';

const METERS_PER_DEGREE = 111_195.08;

/** "300,40" is 300 m east and 40 m north of a point on the equator. */
export function parseGridPoint(text: string) {
  const [eastM, northM] = text.split(',').map(Number);
  return { lat: northM / METERS_PER_DEGREE, lng: 120 + eastM / METERS_PER_DEGREE };
}

/** `corners` and the `points` of a road are grid points, separated by spaces. */
export function createGridPolygon(corners: string) {
  const ring = corners.split(' ').map((corner) => toLngLat(parseGridPoint(corner)));
  return [[...ring, ring[0]]];
}

/** Builds a small province through the importer's build code. By default it is all land. */
export function createGridProvince({
  roads = [{ points: '0,0 1000,0' }],
  nodeTags = {},
  villages = { Centro: '-9000,-9000 9000,-9000 9000,9000 -9000,9000' },
  land = [],
}) {
  const nodes = {};
  function getNode(text) {
    return (nodes[text] ??= { point: toLngLat(parseGridPoint(text)), tags: nodeTags[text] });
  }
  const ways = roads.map(({ points, ...tags }) => ({
    nodes: points.split(' ').map(getNode),
    tags: { highway: 'residential', ...tags },
  }));
  const data = buildProvinceData({
    name: 'Grid',
    attribution: '',
    osm: { ways, namedNodes: Object.keys(nodeTags).map(getNode) },
    boundaries: Object.entries(villages).map(([name, corners]) => ({
      code: name,
      name,
      municipality: 'Gridtown',
      polygons: [createGridPolygon(corners)],
    })),
    land: land.map(createGridPolygon),
  });
  return createProvince(data);
}

export function findGridRoute(province, origin: string, destination: string) {
  return province.findRoute(parseGridPoint(origin), parseGridPoint(destination));
}
