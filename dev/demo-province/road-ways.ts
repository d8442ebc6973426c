import type { LngLat } from '@dispatch/common/domain/coordinates';
import { createAreaIndex } from '@dispatch/server/province/geometry/area-index';
import { createSegmentIndex } from '@dispatch/server/province/geometry/segment-index';
import {
  findCrossingFraction,
  interpolateSegment,
  listAdjacentPairs,
  roundLngLat,
} from '@dispatch/server/province/geometry/segments';
import type { OsmNode, OsmWay } from '@dispatch/server/province/import/osm-data';
import type { PolygonRings } from '@dispatch/server/province/province-data';
import type { RoadLine } from './demo-roads';
import { unprojectPoint } from './plane';

function splitAtWater(points: LngLat[], isLand: (point: LngLat) => boolean): LngLat[][] {
  const parts: LngLat[][] = [[]];
  for (const point of points) {
    if (isLand(point)) parts.at(-1)?.push(point);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

/** Converts lines to OpenStreetMap ways that end at the shore and share a node where they cross. */
export function createRoadWays(lines: RoadLine[], land: PolygonRings[]): OsmWay[] {
  const landIndex = createAreaIndex([{ polygons: land }]);
  const isLand = (point: LngLat): boolean => landIndex.listContaining(point).length > 0;
  const roads = lines.flatMap(({ points, highway, name }) =>
    splitAtWater(points.map(unprojectPoint), isLand).map((part) => ({
      tags: { highway, name },
      segments: listAdjacentPairs(part).map(([start, end]) => ({ start, end })),
    })),
  );
  const segmentIndex = createSegmentIndex(roads.flatMap((road) => road.segments));
  const nodesByPoint = new Map<string, OsmNode>();

  function getNode(point: LngLat): OsmNode {
    const key = `${Math.round(point[0] * 1e6)},${Math.round(point[1] * 1e6)}`;
    const node = nodesByPoint.get(key) ?? { point: roundLngLat(point) };
    nodesByPoint.set(key, node);
    return node;
  }

  return roads.map(({ tags, segments }) => {
    const nodes: OsmNode[] = [];
    for (const segment of segments) {
      const crossingFractions = segmentIndex
        .listOverlapping(segment)
        .map((other) => findCrossingFraction(segment, other))
        .filter((fraction) => fraction !== null)
        .sort((first, second) => first - second);
      for (const fraction of new Set([0, ...crossingFractions, 1])) {
        const node = getNode(interpolateSegment(segment, fraction));
        if (node !== nodes.at(-1)) nodes.push(node);
      }
    }
    return { tags, nodes };
  });
}
