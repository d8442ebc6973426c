import type { Road } from '../province-data';
import type { OsmNode, OsmWay } from './osm-data';
import { getAccess, getDirection, getRoadClass, isImpassableBarrier } from './road-tags';

/** Each side of a barrier gets its own copy of the node, which disconnects the two. */
function splitAtBarriers(nodes: OsmNode[]): OsmNode[][] {
  let currentPart: OsmNode[] = [];
  const parts = [currentPart];
  for (const node of nodes) {
    if (isImpassableBarrier(node.tags)) {
      currentPart.push({ point: node.point });
      currentPart = [{ point: node.point }];
      parts.push(currentPart);
    } else {
      currentPart.push(node);
    }
  }
  return parts.filter((part) => part.length > 1);
}

/** A junction is the end of a road, or a node that roads visit more than once. */
function assignJunctionIds(nodeLists: OsmNode[][]): Map<OsmNode, number> {
  const visitedNodes = new Set<OsmNode>();
  const junctionIds = new Map<OsmNode, number>();
  for (const nodes of nodeLists) {
    for (const node of nodes) {
      const isJunction = visitedNodes.has(node) || node === nodes[0] || node === nodes.at(-1);
      if (isJunction && !junctionIds.has(node)) junctionIds.set(node, junctionIds.size);
      visitedNodes.add(node);
    }
  }
  return junctionIds;
}

export function buildRoads(ways: OsmWay[]): Road[] {
  const drivableWays = ways.flatMap(({ nodes, tags }) => {
    const roadClass = getRoadClass(tags);
    if (!roadClass) return [];
    const orderedNodes = getDirection(tags) === 'backward' ? nodes.toReversed() : nodes;
    return splitAtBarriers(orderedNodes).map((part) => ({ nodes: part, tags, roadClass }));
  });
  const junctionIds = assignJunctionIds(drivableWays.map((way) => way.nodes));

  return drivableWays.map(({ nodes, tags, roadClass }) => {
    const junctions: Road['junctions'] = [];
    nodes.forEach((node, index) => {
      const junctionId = junctionIds.get(node);
      if (junctionId !== undefined) junctions.push([index, junctionId]);
    });
    return {
      name: tags.name ?? null,
      roadClass,
      isOneWay: getDirection(tags) !== 'both',
      isRestricted: getAccess(tags) === 'restricted',
      isTunnel: tags.tunnel === 'yes',
      coordinates: nodes.map((node) => node.point),
      junctions,
    };
  });
}
