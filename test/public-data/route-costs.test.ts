import { createReferenceRouter } from '@dispatch/dev/routing/reference-router';
import { buildRoads } from '@dispatch/server/province/import/build-roads';
import { readOsmFile } from '@dispatch/server/province/import/read-osm-file';
import { buildLinkTable } from '@dispatch/server/province/routing/link-table';
import { findFastestPaths } from '@dispatch/server/province/routing/path-search';
import { buildRoadGraph } from '@dispatch/server/province/routing/road-graph';
import seedrandom from 'seedrandom';
import { expect, test } from 'vitest';
import { getPublicDataPath } from '../support/public-data';

const PAIR_COUNT = 200;

test.each([
  'surigao-del-norte/extract.osm.pbf',
  'routing/andorra.osm.pbf',
  'routing/caraga-roads.osm.pbf',
  'routing/malta.osm.pbf',
  'routing/monaco.osm.pbf',
  'routing/moscow.osm.pbf',
])('finds the same durations as ngraph.path between random junctions of %s', async (extract) => {
  const { ways } = await readOsmFile(getPublicDataPath(extract));
  const graph = buildRoadGraph(buildRoads(ways));
  const linkTable = buildLinkTable(graph);
  const findReferenceDuration = createReferenceRouter(graph, 'aStar');
  const random = seedrandom(extract);
  const pickEdgeStart = () => ({
    edge: graph.edges[Math.floor(random() * graph.edges.length)],
    offsetM: 0,
  });

  for (let pairIndex = 0; pairIndex < PAIR_COUNT; pairIndex++) {
    const origin = pickEdgeStart();
    const destination = pickEdgeStart();

    const [path] = findFastestPaths(linkTable, [origin], destination);

    const expectedSeconds = findReferenceDuration(origin.edge.start, destination.edge.start);
    expect(path?.durationSeconds ?? Infinity).toBeCloseTo(expectedSeconds ?? Infinity, 6);
  }
});
