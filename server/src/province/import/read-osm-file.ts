import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { roundLngLat } from '../geometry/segments';
import { getPlaceKind, isImportedWay } from './feature-tags';
import type { OsmData, OsmNode, OsmTags, OsmWay } from './osm-data';

/** The server holds the whole road graph in memory. A province's extract is a few megabytes. */
const MAX_EXTRACT_SIZE_BYTES = 100 * 1024 * 1024;

interface PbfWay {
  type: 'way';
  refs: number[];
  tags?: OsmTags;
}

/** The file header has no `type`. */
type PbfElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags }
  | PbfWay
  | { type?: 'relation' };

async function visitElements(path: string, visit: (element: PbfElement) => void): Promise<void> {
  const parser = new OSMTransform();
  try {
    // The parser throws from write(). Under pipe() that would be an uncaught exception.
    for await (const chunk of createReadStream(path)) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) block.forEach(visit);
    }
    await finished(parser.end().resume());
  } catch (error) {
    const problem = 'the file is damaged, truncated or not an OpenStreetMap PBF extract';
    throw new Error(`${problem} (${String(error)})`, { cause: error });
  }
}

/** An extract can omit the nodes outside its area. The way is split there, never joined across. */
function resolveWay({ refs, tags = {} }: PbfWay, nodesById: Map<number, OsmNode>): OsmWay[] {
  const parts: OsmNode[][] = [[]];
  for (const nodeId of refs) {
    const node = nodesById.get(nodeId);
    if (node) parts.at(-1)?.push(node);
    else parts.push([]);
  }
  return parts.filter((nodes) => nodes.length > 1).map((nodes) => ({ nodes, tags }));
}

/** Reads ways first and nodes in a second pass, so that the nodes of buildings are never held. */
export async function readOsmFile(path: string): Promise<OsmData> {
  const { size } = await stat(path);
  if (size > MAX_EXTRACT_SIZE_BYTES) {
    throw new Error(
      `size ${size} exceeds ${MAX_EXTRACT_SIZE_BYTES} bytes; cut it to the province with "osmium extract"`,
    );
  }

  const ways: PbfWay[] = [];
  await visitElements(path, (element) => {
    if (element.type === 'way' && element.tags && isImportedWay(element.tags)) ways.push(element);
  });

  const wayNodeIds = new Set(ways.flatMap((way) => way.refs));
  const nodesById = new Map<number, OsmNode>();
  const namedNodes: OsmNode[] = [];
  await visitElements(path, (element) => {
    if (element.type !== 'node') return;
    const node = { point: roundLngLat([element.lon, element.lat]), tags: element.tags };
    if (wayNodeIds.has(element.id)) nodesById.set(element.id, node);
    if (node.tags && getPlaceKind(node.tags)) namedNodes.push(node);
  });
  return { namedNodes, ways: ways.flatMap((way) => resolveWay(way, nodesById)) };
}
